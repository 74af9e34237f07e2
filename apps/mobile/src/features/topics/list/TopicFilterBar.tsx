import { useTranslation } from "react-i18next";
import {
  zTopicKind,
  zTopicRole,
  zTopicState,
  type ListTopicsApiArg,
  type TopicKind,
  type TopicModule,
  type TopicState,
} from "@/api";
import { FilterBar, FilterPill, Pills } from "@/components";
import { DepartmentFilter } from "@/features/directory";

export const topicModules = ["quality_improvement", "rd_improvement"] as const;

export type TopicFilters = Pick<ListTopicsApiArg, "module" | "kind" | "role" | "departmentId"> & {
  state?: TopicState | "unclosed";
};

function listKinds(module: TopicModule | undefined): TopicKind[] {
  return zTopicKind.options.filter(
    (kind) => !module || kind.startsWith("rd_") === (module === "rd_improvement"),
  );
}

type TopicFilterBarProps = { filters: TopicFilters; onChange: (filters: TopicFilters) => void };

export function TopicFilterBar({ filters, onChange }: TopicFilterBarProps) {
  const { t } = useTranslation(["topics", "common"]);
  const updateFilters = (update: TopicFilters) => onChange({ ...filters, ...update });
  return (
    <>
      <Pills
        options={[
          { value: undefined, label: t("common:all") },
          ...topicModules.map((value) => ({ value, label: t(`modules.${value}`) })),
        ]}
        value={filters.module}
        onChange={(module) =>
          updateFilters({ module, kind: listKinds(module).find((kind) => kind === filters.kind) })
        }
      />
      <FilterBar>
        <FilterPill<NonNullable<TopicFilters["state"]>>
          label={t("filters.state")}
          options={[
            { value: "unclosed", label: t("filters.unclosed") },
            ...zTopicState.options.map((value) => ({ value, label: t(`states.${value}`) })),
          ]}
          value={filters.state}
          onChange={(state) => updateFilters({ state })}
        />
        <FilterPill
          label={t("fields.kind")}
          options={listKinds(filters.module).map((value) => ({
            value,
            label: t(`kinds.${value}`),
          }))}
          value={filters.kind}
          onChange={(kind) => updateFilters({ kind })}
        />
        <FilterPill
          label={t("filters.role")}
          options={zTopicRole.options.map((value) => ({ value, label: t(`roles.${value}`) }))}
          value={filters.role}
          onChange={(role) => updateFilters({ role })}
        />
        <DepartmentFilter
          value={filters.departmentId}
          onChange={(departmentId) => updateFilters({ departmentId })}
        />
      </FilterBar>
    </>
  );
}
