import { skipToken } from "@reduxjs/toolkit/query";
import { useCompleteList } from "@/api";
import type { PickedItem } from "@/components";
import { useCurrentUser } from "@/session";
import { toPickedDepartment } from "./DepartmentField";

/** The department that a new item starts with: the user's own, or else the organisation's only one. */
export function useDefaultDepartment(): PickedItem | null {
  const ownDepartment = toPickedDepartment(useCurrentUser());
  const { data } = useCompleteList("listDepartments", ownDepartment ? skipToken : {});
  const onlyDepartment = data?.length === 1 ? data[0] : undefined;
  return onlyDepartment ? { id: onlyDepartment.id, label: onlyDepartment.name } : ownDepartment;
}
