import { router } from "expo-router";
import BookCheck from "lucide-react-native/icons/book-check";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { usePagedList, zOutputKind, type OutputKind } from "@/api";
import { ListScreen, Pills, useSearch, type Option } from "@/components";
import { useIsAllowed } from "@/session";
import { OutputRow } from "./OutputRow";

type OutputFilter = OutputKind | "all" | "archived";

export function OutputListScreen() {
  const { t } = useTranslation(["outputs", "common"]);
  const search = useSearch();
  const [filter, setFilter] = useState<OutputFilter>("all");
  const canCreate = useIsAllowed("createOutput");
  const outputs = usePagedList("listOutputs", {
    query: search.query,
    kind: zOutputKind.safeParse(filter).data,
    archived: filter === "archived" || undefined,
  });
  const options: Option<OutputFilter>[] = [
    { value: "all", label: t("common:all") },
    ...zOutputKind.options.map((value) => ({ value, label: t(`kindFilters.${value}`) })),
    { value: "archived", label: t("archived") },
  ];

  return (
    <ListScreen
      title={t("title")}
      subtitle={t("subtitle")}
      query={outputs}
      search={search}
      toolbar={<Pills options={options} value={filter} onChange={setFilter} />}
      isFiltered={filter !== "all"}
      create={canCreate && { label: t("new"), onPress: () => router.push("/outputs/new") }}
      empty={{ icon: BookCheck, title: t("emptyTitle"), message: t("emptyMessage") }}
      renderItem={(output) => <OutputRow output={output} showsProject />}
    />
  );
}
