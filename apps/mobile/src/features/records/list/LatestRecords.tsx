import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useApiQuery } from "@/api";
import { NoteRow, QueryContent, Section } from "@/components";
import { QueuedRecordRow } from "./QueuedRecordRow";
import { RecordRow } from "./RecordRow";
import { useQueuedRecords } from "./useQueuedRecords";

const shownRecordCount = 3;

/** The section of a template's screen that leads to its records. */
export function LatestRecords({ outputId }: { outputId: string }) {
  const { t } = useTranslation(["records", "common"]);
  const query = useApiQuery("listQualityRecords", { outputId, limit: shownRecordCount });
  const queuedEntries = useQueuedRecords({ outputId }, query.data?.items);
  return (
    <Section
      title={t("list.latest")}
      action={
        !!query.data?.items.length && {
          label: t("common:seeAll"),
          onPress: () => router.push(`/records?outputId=${outputId}`),
        }
      }
    >
      {queuedEntries.slice(0, shownRecordCount).map((entry) => (
        <QueuedRecordRow key={entry.clientId} entry={entry} />
      ))}
      <QueryContent query={query}>
        {({ items }) =>
          items.length + queuedEntries.length === 0 ? (
            <NoteRow text={t("list.noRecords")} />
          ) : (
            items.map((record) => <RecordRow key={record.id} record={record} />)
          )
        }
      </QueryContent>
    </Section>
  );
}
