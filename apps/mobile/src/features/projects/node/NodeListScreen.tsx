import { useLocalSearchParams } from "expo-router";
import ListChecks from "lucide-react-native/icons/list-checks";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { skipToken, useApiQuery, usePagedList } from "@/api";
import { ListScreen, Pills, useSearch } from "@/components";
import { joinDetails } from "@/formatting";
import {
  isNodeState,
  parseNodeStatus,
  toStatusFilter,
  type NodeListParams,
  type NodeScope,
  type NodeStatus,
} from "./nodeListFilter";
import { NodeRow } from "./NodeRow";

const standardStatuses: NodeStatus[] = ["all", "open", "overdue", "done"];

export function NodeListScreen() {
  const { t } = useTranslation(["projects", "common"]);
  const params = useLocalSearchParams<NodeListParams>();
  const { ownerId, departmentId, projectId, milestoneId } = params;
  const scope = { ownerId, departmentId, projectId, milestoneId };
  const initialStatus = parseNodeStatus(params);
  const [status, setStatus] = useState(initialStatus);
  const search = useSearch(params.query);
  const nodes = usePagedList("listNodes", {
    ...scope,
    ...toStatusFilter(status),
    query: search.query,
  });
  const scopeName = useScopeName(scope);

  const statuses = standardStatuses.includes(initialStatus)
    ? standardStatuses
    : [initialStatus, ...standardStatuses];
  const options = statuses.map((value) => ({
    value,
    label: isNodeState(value) ? t(`states.${value}`) : t(`nodeList.filters.${value}`),
  }));
  const commonDetail = (ownerId && "owner") || (projectId && "project") || undefined;

  return (
    <ListScreen
      title={t("nodeList.title")}
      subtitle={scopeName || t("common:tabs.plan")}
      query={nodes}
      search={search}
      isSearchOpen={!!params.query}
      isFiltered={status !== "all"}
      toolbar={<Pills options={options} value={status} onChange={setStatus} />}
      empty={{
        icon: ListChecks,
        title: t("nodeList.emptyTitle"),
        message: t("nodeList.emptyMessage"),
      }}
      renderItem={(node) => <NodeRow node={node} hides={commonDetail} />}
    />
  );
}

function useScopeName({ ownerId, departmentId, projectId, milestoneId }: NodeScope): string {
  const toArgs = (id: string | undefined) => (id ? { id } : skipToken);
  return joinDetails(
    useApiQuery("getUser", toArgs(ownerId)).data?.displayName,
    useApiQuery("getDepartment", toArgs(departmentId)).data?.name,
    useApiQuery("getProject", toArgs(projectId)).data?.title,
    useApiQuery("getMilestone", toArgs(milestoneId)).data?.title,
  );
}
