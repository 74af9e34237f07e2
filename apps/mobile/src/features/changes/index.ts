export { ChangeListScreen } from "./ChangeListScreen";
export { ChangeScreen } from "./ChangeScreen";
export { ChangePointScreen, EditChangeScreen } from "./EditChangeScreen";
export { NewChangeScreen } from "./NewChangeScreen";
