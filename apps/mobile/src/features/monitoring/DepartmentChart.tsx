import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { DepartmentPerformance } from "@/api";
import { Card, Text } from "@/components";
import { Bars, Chart, Legend } from "@/components/charts";
import { formatPercent } from "./formatPercent";

const series = [
  { name: "participation", field: "participationPercent", color: "primary" },
  { name: "performance", field: "performancePercent", color: "brand-sky" },
] as const;

const percentRange = [0, 100];

type DepartmentChartProps = {
  departments: DepartmentPerformance[];
  selected: DepartmentPerformance;
  onSelect: (departmentId: string | undefined) => void;
};

export function DepartmentChart({ departments, selected, onSelect }: DepartmentChartProps) {
  const { t } = useTranslation("monitoring");
  const descriptions = departments.map((department) =>
    t("chartItem", {
      name: department.departmentName,
      participation: formatPercent(department.participationPercent),
      performance: formatPercent(department.performancePercent),
    }),
  );

  return (
    <Card className="mt-3 gap-2">
      <View>
        <Text weight="semibold">{t("chartTitle")}</Text>
        <Text variant="caption">{t("chartHint")}</Text>
      </View>
      <Chart
        includesZero
        label={descriptions.join(". ")}
        height={170}
        pointCount={departments.length}
        values={percentRange}
        formatTick={formatPercent}
        axisLabels={departments.map(({ departmentName }) => departmentName)}
        axisLabelMode="truncated"
        selectedIndex={departments.indexOf(selected)}
        onSelect={(index) => onSelect(departments[index]?.departmentId)}
      >
        {series.map(({ field, color }, index) => (
          <Bars
            key={field}
            values={departments.map((department) => department[field])}
            color={color}
            seriesIndex={index}
            seriesCount={series.length}
          />
        ))}
      </Chart>
      <Legend items={series.map(({ name, color }) => ({ label: t(name), color }))} />
    </Card>
  );
}
