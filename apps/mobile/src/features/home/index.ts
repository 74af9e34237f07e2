export { HomeScreen } from "./HomeScreen";
export { YourTurnScreen } from "./YourTurnScreen";
