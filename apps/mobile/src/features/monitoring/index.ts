export { MonitoringScreen } from "./MonitoringScreen";
