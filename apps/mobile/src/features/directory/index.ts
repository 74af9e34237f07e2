export { DepartmentField, toPickedDepartment, useDepartmentSource } from "./DepartmentField";
export { DepartmentFilter } from "./DepartmentFilter";
export { toPickedUser, UserField, useUserSource } from "./UserField";
export { useDefaultDepartment } from "./useDefaultDepartment";
export { useDepartmentGroups } from "./useDepartmentGroups";
export { useReassignment } from "./useReassignment";
