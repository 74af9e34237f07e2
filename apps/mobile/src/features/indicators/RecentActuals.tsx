import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useApiQuery, type Indicator } from "@/api";
import { NoteRow, QueryContent, Row, Section, Text } from "@/components";
import { formatPeriod, formatQuantity, joinDetails } from "@/formatting";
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
      {waitingActuals.map(({ clientId, authorName, body: { periodKey, value } }) => (
        <Row
          key={clientId}
          title={formatPeriod(periodKey)}
          subtitle={joinDetails(authorName, t("actuals.waiting"))}
          trailing={<Text weight="semibold">{formatQuantity(value, unit)}</Text>}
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
