import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { ParetoItem, QualityOverview } from "@/api";
import { Card, Row, Section, Text } from "@/components";
import { Bars, Chart, Legend, LineSeries } from "@/components/charts";
import { formatNumber } from "@/formatting";
import { formatPercent } from "./formatPercent";

function ParetoChart({ items, firstItem }: { items: ParetoItem[]; firstItem: ParetoItem }) {
  const { t } = useTranslation("checkAct", { keyPrefix: "pareto" });
  const counts = items.map((item) => item.outOfSpecCount);
  // The axis ends at the total of all fields, listed or not, so the line starts on the first bar.
  const totalCount = Math.round((firstItem.outOfSpecCount * 100) / firstItem.cumulativePercent);

  function describeItem(index: number) {
    const { fieldLabel, outOfSpecCount, cumulativePercent } = items[index] ?? firstItem;
    return t("point", {
      field: fieldLabel,
      count: outOfSpecCount,
      percent: formatPercent(cumulativePercent),
    });
  }

  return (
    <Card className="mb-2 gap-1 pt-2">
      <Chart
        label={t("summary", {
          field: firstItem.fieldLabel,
          percent: formatPercent(firstItem.cumulativePercent),
        })}
        height={160}
        pointCount={items.length}
        values={[totalCount]}
        includesZero
        axisLabels={items.map((_item, index) => String(index + 1))}
        describePoint={describeItem}
      >
        <Bars values={counts} />
        <LineSeries
          color="board-amber"
          values={items.map((item) => (item.cumulativePercent * totalCount) / 100)}
        />
      </Chart>
      <Legend
        items={[
          { label: t("count"), color: "primary" },
          { label: t("cumulative"), color: "board-amber" },
        ]}
      />
    </Card>
  );
}

type ParetoSectionProps = { overview: QualityOverview; departmentId: string | undefined };

export function ParetoSection({ overview, departmentId }: ParetoSectionProps) {
  const { t } = useTranslation(["checkAct", "common"]);
  const items = overview.pareto;
  const [firstItem] = items;
  if (!firstItem) return null;

  function openFailedRecords(outputId?: string) {
    const from = overview.days[0]?.date;
    router.push({
      pathname: "/records",
      params: { verdict: "out_of_spec", from, departmentId, outputId },
    });
  }

  function openItem({ outputId, fieldKey, hasControlChart }: ParetoItem) {
    if (hasControlChart) router.push(`/outputs/${outputId}/chart?fieldKey=${fieldKey}`);
    else openFailedRecords(outputId);
  }

  return (
    <Section
      title={t("pareto.title")}
      action={{
        label: t("common:seeAll"),
        accessibleLabel: t("pareto.seeAll"),
        onPress: () => openFailedRecords(),
      }}
    >
      {items.length > 1 && <ParetoChart items={items} firstItem={firstItem} />}
      {items.map((item, index) => (
        <Row
          key={`${item.outputId}/${item.fieldKey}`}
          title={item.fieldLabel}
          subtitle={item.outputTitle}
          leading={
            <View className="min-h-9 min-w-9 items-center justify-center rounded-full bg-info-soft">
              <Text weight="semibold" color="info">
                {index + 1}
              </Text>
            </View>
          }
          trailing={<Text weight="semibold">{formatNumber(item.outOfSpecCount)}</Text>}
          hasChevron
          onPress={() => openItem(item)}
        />
      ))}
    </Section>
  );
}
