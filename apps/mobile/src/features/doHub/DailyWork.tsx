import { router } from "expo-router";
import BookOpen from "lucide-react-native/icons/book-open";
import GitPullRequestArrow from "lucide-react-native/icons/git-pull-request-arrow";
import Package from "lucide-react-native/icons/package";
import Ruler from "lucide-react-native/icons/ruler";
import Target from "lucide-react-native/icons/target";
import Truck from "lucide-react-native/icons/truck";
import { useTranslation } from "react-i18next";
import type { DoSummary } from "@/api";
import { Chip, IconTile, Row, Section } from "@/components";
import { formatPeriodName, joinDetails } from "@/formatting";

const destinations = [
  { key: "records", icon: Ruler, path: "/records" },
  { key: "indicators", icon: Target, path: "/indicators" },
  { key: "changes", icon: GitPullRequestArrow, path: "/changes" },
  { key: "stock", icon: Package, path: "/materials" },
  { key: "orders", icon: Truck, path: "/orders" },
  { key: "outputs", icon: BookOpen, path: "/outputs" },
] as const;

type Figures = Partial<Record<(typeof destinations)[number]["key"], string | false>>;

function useFigures(summary: DoSummary | undefined): Figures {
  const { t } = useTranslation("doHub");
  if (!summary) return {};
  const { indicatorCount, changeUnderReviewCount, openOrderCount } = summary;
  const { reportedIndicatorCount: reportedCount, metIndicatorCount: metCount } = summary;
  const period = formatPeriodName(summary.periodKey);
  const unreportedCount = indicatorCount - reportedCount;
  const indicatorFigures =
    reportedCount === 0
      ? t("indicators.noneReported", { period })
      : joinDetails(
          t("indicators.met", { metCount, reportedCount, period }),
          unreportedCount > 0 && t("indicators.unreported", { count: unreportedCount }),
        );
  return {
    records: t("records.today", { count: summary.todayRecordCount }),
    indicators: indicatorCount > 0 && indicatorFigures,
    changes:
      changeUnderReviewCount > 0 && t("changes.underReview", { count: changeUnderReviewCount }),
    orders: openOrderCount > 0 && t("orders.open", { count: openOrderCount }),
  };
}

/** A row without a figure shows its hint as the subtitle. */
export function DailyWork({ summary }: { summary: DoSummary | undefined }) {
  const { t } = useTranslation("doHub");
  const figures = useFigures(summary);
  const reviewCount = summary?.awaitingReviewCount ?? 0;
  return (
    <Section title={t("dailyWork")}>
      {destinations.map(({ key, icon, path }) => (
        <Row
          key={key}
          leading={<IconTile icon={icon} />}
          title={t(`${key}.title`)}
          subtitle={figures[key] || t(`${key}.hint`)}
          trailing={
            key === "records" &&
            reviewCount > 0 && (
              <Chip tone="danger" label={t("records.awaitingReview", { count: reviewCount })} />
            )
          }
          hasChevron
          onPress={() => router.push(path)}
        />
      ))}
    </Section>
  );
}
