export { CheckActScreen } from "./CheckActScreen";
