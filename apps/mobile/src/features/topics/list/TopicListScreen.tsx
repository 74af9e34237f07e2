import { router, useLocalSearchParams } from "expo-router";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { usePagedList, zTopicModule, zTopicState } from "@/api";
import { ListScreen, useSearch } from "@/components";
import { ReminderStrip } from "@/features/messages";
import { useExportAction } from "@/features/spreadsheets";
import { useIsAllowed } from "@/session";
import { topicModules, TopicFilterBar, type TopicFilters } from "./TopicFilterBar";
import { TopicRow } from "./TopicRow";

export function TopicListScreen() {
  const { t } = useTranslation("topics");
  const params = useLocalSearchParams<{ module?: string; unclosed?: string }>();
  const search = useSearch();
  const [filters, setFilters] = useState<TopicFilters>({
    module: zTopicModule.safeParse(params.module).data,
    state: params.unclosed ? "unclosed" : undefined,
  });
  const { module, state: stateFilter, ...otherFilters } = filters;
  const state = zTopicState.safeParse(stateFilter).data;
  const unclosed = stateFilter === "unclosed" || undefined;
  const sharedArgs = { ...otherFilters, module, unclosed, query: search.query };
  const topics = usePagedList("listTopics", { ...sharedArgs, state });
  const exportAction = useExportAction("topics", { ...sharedArgs, topicState: state });
  const canCreate = useIsAllowed("createTopic");
  const isFiltered = [stateFilter, ...Object.values(otherFilters)].some(Boolean);

  return (
    <ListScreen
      title={t("title")}
      subtitle={t(`subtitles.${module ?? "all"}`)}
      query={topics}
      search={search}
      menu={[exportAction]}
      create={
        canCreate && {
          label: t("new"),
          onPress: () => router.push({ pathname: "/topics/new", params: { module } }),
        }
      }
      toolbar={<TopicFilterBar filters={filters} onChange={setFilters} />}
      isFiltered={isFiltered}
      listHeader={
        !search.query &&
        (module ? [module] : topicModules).map((name) => <ReminderStrip key={name} module={name} />)
      }
      empty={{ icon: Lightbulb, title: t("emptyTitle"), message: t("emptyMessage") }}
      renderItem={(topic) => <TopicRow topic={topic} />}
    />
  );
}
