export { MyNodesSection } from "./MyNodesSection";
export { PlanScreen } from "./PlanScreen";
