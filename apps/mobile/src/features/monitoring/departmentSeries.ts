import i18next from "i18next";
import type { DepartmentPerformance } from "@/api";
import { formatPercent } from "./formatPercent";

export const series = [
  { name: "participation", field: "participationPercent", color: "primary" },
  { name: "performance", field: "performancePercent", color: "brand-sky" },
] as const;

export type DepartmentPlotProps = {
  departments: DepartmentPerformance[];
  selected: DepartmentPerformance;
  onSelect: (departmentId: string | undefined) => void;
};

/** Returns the text alternative of a department's bars. */
export function describeDepartment(department: DepartmentPerformance): string {
  return i18next.t("monitoring:chartItem", {
    name: department.departmentName,
    participation: formatPercent(department.participationPercent),
    performance: formatPercent(department.performancePercent),
  });
}
