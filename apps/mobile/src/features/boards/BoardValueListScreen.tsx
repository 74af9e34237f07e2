import { router } from "expo-router";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import { useTranslation } from "react-i18next";
import { usePagedList, type Board } from "@/api";
import { ListScreen, QueryGate } from "@/components";
import { BoardValueRow } from "./BoardValueRow";
import { useBoard } from "./useBoard";

export function BoardValueListScreen() {
  const { t } = useTranslation("boards");
  return (
    <QueryGate query={useBoard()} title={t("values.title")}>
      {(board) => <ValueList board={board} />}
    </QueryGate>
  );
}

function ValueList({ board: { id, name, unit, allowedActions } }: { board: Board }) {
  const { t } = useTranslation("boards");
  return (
    <ListScreen
      title={t("values.title")}
      subtitle={name}
      query={usePagedList("listBoardValues", { id })}
      create={
        allowedActions.includes("enterValue") && {
          label: t("values.enter"),
          onPress: () => router.push(`/boards/${id}/value`),
        }
      }
      empty={{ icon: LayoutGrid, title: t("values.emptyTitle"), message: t("values.empty") }}
      renderItem={(entry) => <BoardValueRow entry={entry} unit={unit} />}
    />
  );
}
