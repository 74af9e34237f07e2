import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card, Text } from "@/components";
import { Bars, Chart, Legend } from "@/components/charts";
import { DepartmentBarList } from "./DepartmentBarList";
import { describeDepartment, series, type DepartmentPlotProps } from "./departmentSeries";
import { formatPercent } from "./formatPercent";

/** More columns than this leave no width for the departments' names. */
const maxColumnCount = 4;
const percentRange = [0, 100];

export function DepartmentChart(plot: DepartmentPlotProps) {
  const { t } = useTranslation("monitoring");
  return (
    <Card className="mt-3 gap-2">
      <View>
        <Text weight="semibold">{t("chartTitle")}</Text>
        <Text variant="caption">{t("chartHint")}</Text>
      </View>
      {plot.departments.length > maxColumnCount ? (
        <DepartmentBarList {...plot} />
      ) : (
        <DepartmentColumns {...plot} />
      )}
      <Legend items={series.map(({ name, color }) => ({ label: t(name), color }))} />
    </Card>
  );
}

function DepartmentColumns({ departments, selected, onSelect }: DepartmentPlotProps) {
  return (
    <Chart
      includesZero
      label={departments.map(describeDepartment).join(". ")}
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
  );
}
