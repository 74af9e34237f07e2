import { useTranslation } from "react-i18next";
import type { FieldValues } from "react-hook-form";
import { usePagedList, type Department } from "@/api";
import {
  PickerField,
  type PickedItem,
  type PickerFieldProps,
  type PickerSource,
} from "@/components";

function useDepartments(query: string | undefined) {
  return usePagedList("listDepartments", { query });
}

/** The department of a user or an item, as the value of a DepartmentField. */
export function toPickedDepartment(owner: {
  departmentId?: string;
  departmentName?: string;
}): PickedItem | null {
  return owner.departmentId ? { id: owner.departmentId, label: owner.departmentName ?? "" } : null;
}

export function useDepartmentSource(): PickerSource<Department> {
  const { t } = useTranslation("directory");
  return {
    useItems: useDepartments,
    toOption: ({ id, name }) => ({ id, label: name }),
    emptyText: t("noDepartments"),
  };
}

export function DepartmentField<Values extends FieldValues, Output>(
  field: PickerFieldProps<Values, Output>,
) {
  return <PickerField {...field} source={useDepartmentSource()} />;
}
