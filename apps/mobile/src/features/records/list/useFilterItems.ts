import { useTranslation } from "react-i18next";
import { skipToken, useApiQuery } from "@/api";
import type { PickedItem } from "@/components";
import { usePickedMaterial } from "../usePickedMaterial";
import type { RecordFilter } from "./recordFilter";

export type FilterItems = Record<"outputId" | "materialId" | "departmentId", PickedItem | null>;

/** Returns the names of the template, material and department that `filter` holds as IDs. */
export function useFilterItems({ outputId, materialId, departmentId }: RecordFilter): FilterItems {
  const { t } = useTranslation("records");
  const output = useApiQuery("getOutput", outputId ? { id: outputId } : skipToken).data;
  const department = useApiQuery("getDepartment", departmentId ? { id: departmentId } : skipToken);
  return {
    outputId: outputId ? { id: outputId, label: output?.title ?? t("template") } : null,
    materialId: usePickedMaterial(materialId) ?? null,
    departmentId: departmentId
      ? { id: departmentId, label: department.data?.name ?? t("department") }
      : null,
  };
}
