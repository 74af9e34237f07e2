import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useApiQuery, type Indicator } from "@/api";
import { NoteRow, QueryContent, Section } from "@/components";
import { WaitingEntryRow } from "@/features/metrics";
import { formatPeriod, formatQuantity } from "@/formatting";
import { ActualRow } from "./ActualRow";
import { useWaitingActuals } from "./queuedActuals";

const rowCount = 6;

export function RecentActuals({ indicator }: { indicator: Indicator }) {
  const { t } = useTranslation(["indicators", "common"]);
  const { id, unit, latest } = indicator;
  const query = useApiQuery("listIndicatorActuals", { id, limit: rowCount });
  const waitingActuals = useWaitingActuals(id);

  return (
    <Section
      title={t("actuals.title")}
      action={
        !!latest && {
          label: t("common:seeAll"),
          accessibleLabel: t("actuals.seeAll"),
          onPress: () => router.push(`/indicators/${id}/actuals`),
        }
      }
    >
      {waitingActuals.map((entry) => (
        <WaitingEntryRow
          key={entry.clientId}
          title={t("actuals.summary", {
            period: formatPeriod(entry.body.periodKey),
            value: formatQuantity(entry.body.value, unit),
          })}
          entry={entry}
        />
      ))}
      <QueryContent query={query}>
        {({ items }) =>
          items.length + waitingActuals.length === 0 ? (
            <NoteRow text={t("actuals.empty")} />
          ) : (
            items.map((actual) => (
              <ActualRow key={actual.id} actual={actual} indicator={indicator} />
            ))
          )
        }
      </QueryContent>
    </Section>
  );
}
