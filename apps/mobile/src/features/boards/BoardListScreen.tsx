import { router } from "expo-router";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ListScreen, Section } from "@/components";
import { useDepartmentGroups } from "@/features/directory";
import { useBoardCatalogue } from "@/offline";
import { useIsAllowed } from "@/session";
import { BoardGridRow, boardsPerRow } from "./BoardGridRow";

export function BoardListScreen() {
  const { t } = useTranslation(["boards", "common"]);
  const catalogue = useBoardCatalogue();
  const { groups, search, pills } = useDepartmentGroups(catalogue.data);
  const canCreate = useIsAllowed("createBoard");
  const rows = groups?.flatMap(({ name, items }) =>
    items.flatMap(({ id }, index) =>
      index % boardsPerRow === 0
        ? [{ id, heading: index === 0 && name, boards: items.slice(index, index + boardsPerRow) }]
        : [],
    ),
  );

  return (
    <ListScreen
      title={t("title")}
      subtitle={t("common:tabs.do")}
      query={{ ...catalogue, data: rows }}
      search={search}
      toolbar={pills}
      create={canCreate && { label: t("new"), onPress: () => router.push("/boards/new") }}
      empty={{ icon: LayoutGrid, title: t("emptyTitle"), message: t("emptyMessage") }}
      renderItem={({ heading, boards }) => (
        <>
          {heading ? <Section title={heading} /> : <View className="h-2" />}
          <BoardGridRow boards={boards} />
        </>
      )}
    />
  );
}
