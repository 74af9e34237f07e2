import { useRef, type PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions, View } from "react-native";
import type { MrpPeriod } from "@/api";
import { Card, Text } from "@/components";
import { formatNumber, formatPeriodName } from "@/formatting";
import type { ColorName } from "@/theme/tokens";

type Figure = Exclude<keyof MrpPeriod, "periodKey" | "isLate">;

const rowHeight = 36;
const characterWidth = 9;
const columnGap = 12;
/** The weeks that stay in view before the first one in which something happens. */
const leadingWeekCount = 1;

const figureColors: Partial<Record<Figure, ColorName>> = {
  netRequirement: "danger-strong",
  plannedRelease: "info",
};

/** Leaves out the figures that would only repeat another or be empty. */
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

/** One column per week. The labels stay while the weeks scroll sideways. */
export function WeeklyTable({ periods }: { periods: MrpPeriod[] }) {
  const { t } = useTranslation("manufacturing");
  const scrollView = useRef<ScrollView>(null);
  const scale = useTextScale();
  const figures = listFigures(periods);
  const textLengths = periods.flatMap((week) =>
    figures.map((name) => formatCell(week, name).length),
  );
  const columnWidth = Math.max(3, ...textLengths) * characterWidth * scale + columnGap;
  const firstActiveIndex = periods.findIndex(
    (week) => week.grossRequirement > 0 || week.firmReceipt > 0 || week.plannedRelease > 0,
  );
  const initialOffset = Math.max(0, firstActiveIndex - leadingWeekCount) * columnWidth;

  return (
    <Card className="flex-row py-2">
      <View aria-hidden className="max-w-[45%]">
        {[t("lines.week"), ...figures.map((figure) => t(`mrp.figures.${figure}`))].map(
          (label, index) => (
            <Cell key={label} isHeader={index === 0}>
              <Text color="secondary" numberOfLines={1} adjustsFontSizeToFit className="pr-1">
                {label}
              </Text>
            </Cell>
          ),
        )}
      </View>
      <ScrollView
        ref={scrollView}
        horizontal
        persistentScrollbar
        className="flex-1"
        contentContainerClassName="grow"
        onContentSizeChange={() => {
          scrollView.current?.scrollTo({ x: initialOffset, animated: false });
          scrollView.current?.flashScrollIndicators();
        }}
      >
        {periods.map((period) => (
          <View
            key={period.periodKey}
            accessible
            role="group"
            aria-label={[
              formatPeriodName(period.periodKey),
              ...figures.map((name) => `${t(`mrp.figures.${name}`)} ${formatNumber(period[name])}`),
            ].join(", ")}
            className="grow"
            style={{ width: columnWidth }}
          >
            <Cell isHeader>
              <Text weight="medium" color="secondary" className="text-right">
                {Number(period.periodKey.slice(-2))}
              </Text>
            </Cell>
            {figures.map((figure) => {
              const color = period[figure] > 0 ? figureColors[figure] : undefined;
              return (
                <Cell key={figure}>
                  <Text
                    color={color}
                    weight={color && "semibold"}
                    numberOfLines={1}
                    className="text-right"
                  >
                    {formatCell(period, figure)}
                  </Text>
                </Cell>
              );
            })}
          </View>
        ))}
      </ScrollView>
    </Card>
  );
}

/** Text grows to at most twice its size. */
function useTextScale(): number {
  return Math.min(useWindowDimensions().fontScale, 2);
}

/** Every cell has the same height, which keeps the labels level with the scrolled columns. */
function Cell({ isHeader, children }: PropsWithChildren<{ isHeader?: boolean }>) {
  return (
    <View
      className={isHeader ? "justify-center" : "justify-center border-t border-separator"}
      style={{ height: rowHeight * useTextScale() }}
    >
      {children}
    </View>
  );
}
