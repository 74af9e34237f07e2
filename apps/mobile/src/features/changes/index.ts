export { ChangeListScreen } from "./ChangeListScreen";
export { ChangePointScreen } from "./ChangePointScreen";
export { ChangeScreen } from "./ChangeScreen";
export { EditChangeScreen } from "./EditChangeScreen";
export { NewChangeScreen } from "./NewChangeScreen";
