import { router, useLocalSearchParams } from "expo-router";
import Ruler from "lucide-react-native/icons/ruler";
import { useTranslation } from "react-i18next";
import { usePagedList } from "@/api";
import { ListScreen, useSearch } from "@/components";
import { useExportAction } from "@/features/spreadsheets";
import { useTemplateCatalogue } from "@/offline";
import { useIsAllowed } from "@/session";
import { NextRecordCallout } from "./NextRecordCallout";
import { QueuedRecordRow } from "./QueuedRecordRow";
import { countConditions, toRouteParams, zRecordFilter } from "./recordFilter";
import { RecordFilterBar } from "./RecordFilterBar";
import { RecordRow } from "./RecordRow";
import { useQueuedRecords } from "./useQueuedRecords";

export function RecordListScreen() {
  const { t } = useTranslation(["records", "common"]);
  const filter = zRecordFilter.parse(useLocalSearchParams());
  const search = useSearch();
  const args = { ...filter, query: search.query };
  const records = usePagedList("listQualityRecords", args);
  const exportAction = useExportAction("quality-records", args);
  const canEnter = useIsAllowed("createQualityRecord");
  const template = useTemplateCatalogue().data?.find(({ id }) => id === filter.outputId);

  const queuedEntries = useQueuedRecords(args, records.data);
  const rows =
    queuedEntries.length > 0 ? [...queuedEntries, ...(records.data ?? [])] : records.data;

  return (
    <ListScreen
      title={t("title")}
      subtitle={t("common:tabs.do")}
      query={{ ...records, data: rows }}
      getKey={(row) => row.clientId}
      search={search}
      menu={[exportAction]}
      create={
        canEnter && {
          label: t("enter"),
          onPress: () => router.push(template ? `/outputs/${template.id}/record` : "/records/new"),
        }
      }
      toolbar={
        <RecordFilterBar
          filter={filter}
          onChange={(nextFilter) => router.setParams(toRouteParams(nextFilter))}
        />
      }
      isFiltered={countConditions(filter) > 0}
      listHeader={<NextRecordCallout />}
      empty={{ icon: Ruler, title: t("list.emptyTitle"), message: t("list.emptyMessage") }}
      renderItem={(row) =>
        "verdict" in row ? (
          <RecordRow record={row} showsTemplate={!filter.outputId} />
        ) : (
          <QueuedRecordRow entry={row} />
        )
      }
    />
  );
}
