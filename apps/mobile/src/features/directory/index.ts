export { DepartmentField, toPickedDepartment, useDepartmentSource } from "./DepartmentField";
export { toPickedUser, UserField, useUserSource } from "./UserField";
export { useDepartmentGroups } from "./useDepartmentGroups";
