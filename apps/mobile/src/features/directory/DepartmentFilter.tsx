import { useTranslation } from "react-i18next";
import { useCompleteList } from "@/api";
import { FilterPill } from "@/components";

type DepartmentFilterProps = {
  value: string | undefined;
  onChange: (departmentId: string | undefined) => void;
};

export function DepartmentFilter(props: DepartmentFilterProps) {
  const { t } = useTranslation("directory");
  const { data: departments = [] } = useCompleteList("listDepartments", {});
  const options = departments.map(({ id, name }) => ({ value: id, label: name }));
  return <FilterPill label={t("department")} options={options} {...props} />;
}
