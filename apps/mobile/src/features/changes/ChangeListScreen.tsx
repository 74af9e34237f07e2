import { router, useLocalSearchParams } from "expo-router";
import GitPullRequestArrow from "lucide-react-native/icons/git-pull-request-arrow";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { usePagedList, zChangeState, zChangeType, type ListChangesApiArg } from "@/api";
import { FilterBar, FilterPill, ListScreen, useSearch } from "@/components";
import { DepartmentFilter } from "@/features/directory";
import { useExportAction } from "@/features/spreadsheets";
import { useIsAllowed } from "@/session";
import { ChangeRow } from "./ChangeRow";

type Filters = Pick<ListChangesApiArg, "state" | "type" | "mine" | "departmentId">;

/** With `productRef` in the route it lists all changes of that product. */
export function ChangeListScreen() {
  const { t } = useTranslation(["changes", "common"]);
  const params = useLocalSearchParams<{ productRef?: string; state?: string }>();
  const { productRef } = params;
  const search = useSearch();
  const [filters, setFilters] = useState<Filters>({
    state: zChangeState.safeParse(params.state).data,
  });
  const updateFilters = (update: Filters) => setFilters({ ...filters, ...update });
  const { state, type, mine, departmentId } = filters;
  const sharedArgs = { mine, departmentId, productRef, query: search.query };
  const changes = usePagedList("listChanges", { ...sharedArgs, state, type });
  const exportAction = useExportAction("changes", {
    ...sharedArgs,
    changeState: state,
    changeType: type,
  });
  const canCreate = useIsAllowed("createChange");

  return (
    <ListScreen
      title={productRef ?? t("title")}
      subtitle={t(productRef ? "ofProduct" : "common:tabs.do")}
      query={changes}
      search={search}
      menu={[exportAction]}
      create={
        canCreate && {
          label: t("new"),
          onPress: () => router.push({ pathname: "/changes/new", params: { productRef } }),
        }
      }
      toolbar={
        <FilterBar>
          <FilterPill
            label={t("filters.state")}
            options={zChangeState.options.map((value) => ({ value, label: t(`states.${value}`) }))}
            value={state}
            onChange={(state) => updateFilters({ state })}
          />
          <FilterPill
            label={t("fields.type")}
            options={zChangeType.options.map((value) => ({ value, label: t(`types.${value}`) }))}
            value={type}
            onChange={(type) => updateFilters({ type })}
          />
          <FilterPill
            label={t("fields.author")}
            options={[{ value: true, label: t("filters.mine") }]}
            value={mine}
            onChange={(mine) => updateFilters({ mine })}
          />
          <DepartmentFilter
            value={departmentId}
            onChange={(departmentId) => updateFilters({ departmentId })}
          />
        </FilterBar>
      }
      isFiltered={Object.values(filters).some(Boolean)}
      empty={{ icon: GitPullRequestArrow, title: t("emptyTitle"), message: t("emptyMessage") }}
      renderItem={(change) => <ChangeRow change={change} />}
    />
  );
}
