export { DepartmentListScreen } from "./DepartmentListScreen";
export { EditDepartmentScreen } from "./EditDepartmentScreen";
export { NewDepartmentScreen } from "./NewDepartmentScreen";
