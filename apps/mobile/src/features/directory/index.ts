export { DepartmentField, useDepartmentSource } from "./DepartmentField";
export { toPickedUser, UserField, useUserSource } from "./UserField";
