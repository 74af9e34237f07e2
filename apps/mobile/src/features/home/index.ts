export { HomeScreen } from "./HomeScreen";
export { PendingActionRow } from "./PendingActionRow";
export { YourTurnScreen } from "./YourTurnScreen";
