import { router, useLocalSearchParams } from "expo-router";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { usePagedList, zProjectScope, type ProjectScope } from "@/api";
import { ListScreen, Pills, useSearch } from "@/components";
import { ReminderStrip } from "@/features/messages";
import { useIsAllowed } from "@/session";
import { ProjectRow } from "./ProjectRow";

export function ProjectListScreen() {
  const { t } = useTranslation(["projects", "common"]);
  const params = useLocalSearchParams<{ scope?: string; search?: string }>();
  const [scope, setScope] = useState<ProjectScope>(zProjectScope.catch("mine").parse(params.scope));
  const search = useSearch();
  const projects = usePagedList("listProjects", { scope, query: search.query });
  const canCreate = useIsAllowed("createProject");
  const readerMessage = t(scope === "mine" ? "list.emptyMine" : "list.emptyTeam");

  return (
    <ListScreen
      title={t("list.title")}
      subtitle={t("common:tabs.plan")}
      query={projects}
      search={search}
      isSearchOpen={params.search === "true"}
      create={canCreate && { label: t("project.new"), onPress: () => router.push("/projects/new") }}
      toolbar={
        <Pills
          options={zProjectScope.options.map((value) => ({ value, label: t(`list.${value}`) }))}
          value={scope}
          onChange={setScope}
        />
      }
      listHeader={!search.query && <ReminderStrip module="project" />}
      empty={{
        icon: ClipboardList,
        title: t("list.emptyTitle"),
        message: canCreate ? t("list.emptyMessage") : readerMessage,
      }}
      renderItem={(project) => <ProjectRow project={project} />}
    />
  );
}
