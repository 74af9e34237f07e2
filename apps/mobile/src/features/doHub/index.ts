export { DoScreen } from "./DoScreen";
