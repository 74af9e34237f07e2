export { DepartmentField, useDepartmentSource } from "./DepartmentField";
export { toPickedUser, UserField, useUserSource } from "./UserField";
export { useDepartmentGroups } from "./useDepartmentGroups";
