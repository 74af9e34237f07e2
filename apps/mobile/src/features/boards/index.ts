export { BoardListScreen } from "./BoardListScreen";
export { BoardScreen } from "./BoardScreen";
export { BoardsSection } from "./BoardsSection";
export { BoardValueListScreen } from "./BoardValueListScreen";
export { BoardValueScreen } from "./BoardValueScreen";
export { EditBoardScreen } from "./EditBoardScreen";
export { NewBoardScreen } from "./NewBoardScreen";
