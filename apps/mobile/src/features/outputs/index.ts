export { EditOutputScreen } from "./editor/EditOutputScreen";
export { NewOutputScreen } from "./editor/NewOutputScreen";
export { OutputDetailScreen } from "./OutputDetailScreen";
export { OutputListScreen } from "./OutputListScreen";
export { ProjectOutputs } from "./ProjectOutputs";
