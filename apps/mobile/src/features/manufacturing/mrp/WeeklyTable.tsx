import MoveHorizontal from "lucide-react-native/icons/move-horizontal";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View, type LayoutChangeEvent } from "react-native";
import type { MrpPeriod } from "@/api";
import { Card, Icon, Text } from "@/components";
import { formatNumber, formatPeriodName } from "@/formatting";
import type { ColorName } from "@/theme/tokens";

type Figure = Exclude<keyof MrpPeriod, "periodKey" | "isLate">;
type RowHeights = Partial<Record<Figure, number>>;

const figureColors: Partial<Record<Figure, ColorName>> = {
  netRequirement: "danger-strong",
  plannedRelease: "info",
};

/** Omits the optional figures that are all 0 or equal to another figure. */
function listFigures(periods: MrpPeriod[]): Figure[] {
  const figures: (Figure | false)[] = [
    periods.some((week) => week.masterSchedule > 0) && "masterSchedule",
    "grossRequirement",
    periods.some((week) => week.firmReceipt > 0) && "firmReceipt",
    "projectedOnHand",
    "netRequirement",
    periods.some((week) => week.plannedReceipt !== week.netRequirement) && "plannedReceipt",
    "plannedRelease",
  ];
  return figures.filter((figure) => figure !== false);
}

function formatCell(period: MrpPeriod, figure: Figure): string {
  return period[figure] === 0 && figure !== "projectedOnHand" ? "–" : formatNumber(period[figure]);
}

/** Returns the index of the week before the first one that has a requirement, receipt or release. */
function findInitialIndex(periods: MrpPeriod[]): number {
  const firstActiveIndex = periods.findIndex(
    (week) => week.grossRequirement > 0 || week.firmReceipt > 0 || week.plannedRelease > 0,
  );
  return Math.max(0, firstActiveIndex - 1);
}

/** One column per week, scrolling horizontally beside a fixed column of labels. */
export function WeeklyTable({ periods }: { periods: MrpPeriod[] }) {
  const { t } = useTranslation("manufacturing");
  const scrollView = useRef<ScrollView>(null);
  // A label wraps in large text, so each row takes the measured height of its label.
  const [rowHeights, setRowHeights] = useState<RowHeights>({});
  const [viewportWidth, setViewportWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const figures = listFigures(periods);
  const initialIndex = findInitialIndex(periods);

  function scrollToColumn({ nativeEvent: { layout } }: LayoutChangeEvent) {
    scrollView.current?.scrollTo({ x: layout.x, animated: false });
    scrollView.current?.flashScrollIndicators();
  }

  return (
    <Card className="py-2">
      <View className="flex-row">
        <View aria-hidden className="max-w-[50%]">
          <Text color="secondary" className="py-2">
            {t("lines.week")}
          </Text>
          {figures.map((figure) => (
            <View
              key={figure}
              className="border-t border-separator py-2 pr-1"
              onLayout={({ nativeEvent: { layout } }) =>
                setRowHeights((heights) => ({ ...heights, [figure]: layout.height }))
              }
            >
              <Text color="secondary">{t(`mrp.figures.${figure}`)}</Text>
            </View>
          ))}
        </View>
        <ScrollView
          ref={scrollView}
          horizontal
          persistentScrollbar
          className="flex-1"
          contentContainerClassName="grow"
          onLayout={(event) => setViewportWidth(event.nativeEvent.layout.width)}
          onContentSizeChange={setContentWidth}
        >
          {periods.map((period, index) => (
            <WeekColumn
              key={period.periodKey}
              {...{ period, figures, rowHeights }}
              onLayout={index === initialIndex ? scrollToColumn : undefined}
            />
          ))}
        </ScrollView>
      </View>
      {contentWidth - viewportWidth > 1 && (
        <View
          aria-hidden
          className="flex-row items-center justify-end gap-1.5 border-t border-separator pb-1 pt-2"
        >
          <Icon icon={MoveHorizontal} size={14} />
          <Text variant="caption" className="shrink">
            {t("mrp.scrollHint")}
          </Text>
        </View>
      )}
    </Card>
  );
}

type WeekColumnProps = {
  period: MrpPeriod;
  figures: Figure[];
  rowHeights: RowHeights;
  onLayout?: (event: LayoutChangeEvent) => void;
};

function WeekColumn({ period, figures, rowHeights, onLayout }: WeekColumnProps) {
  const { t } = useTranslation("manufacturing");
  const accessibleLabel = [
    formatPeriodName(period.periodKey),
    ...figures.map((figure) => `${t(`mrp.figures.${figure}`)} ${formatNumber(period[figure])}`),
  ].join(", ");
  return (
    <View
      accessible
      role="group"
      aria-label={accessibleLabel}
      className="min-w-10 grow"
      onLayout={onLayout}
    >
      <Text weight="medium" color="secondary" className="py-2 pl-3 text-right">
        {Number(period.periodKey.slice(-2))}
      </Text>
      {figures.map((figure) => {
        const color = period[figure] > 0 ? figureColors[figure] : undefined;
        return (
          <View
            key={figure}
            className="items-end justify-center border-t border-separator py-2 pl-3"
            style={{ height: rowHeights[figure] }}
          >
            <Text color={color} weight={color && "semibold"}>
              {formatCell(period, figure)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
