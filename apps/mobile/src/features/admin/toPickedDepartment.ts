import type { User } from "@/api";
import type { PickedItem } from "@/components";

export function toPickedDepartment({
  departmentId,
  departmentName = "",
}: Pick<User, "departmentId" | "departmentName">): PickedItem | null {
  return departmentId ? { id: departmentId, label: departmentName } : null;
}
