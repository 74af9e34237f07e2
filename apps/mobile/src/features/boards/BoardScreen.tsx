import { router } from "expo-router";
import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useApiQuery, useDeleteBoardMutation, type Board, type Query } from "@/api";
import { ActionBar, Card, QueryGate, ScrollScreen, useDeleteAction } from "@/components";
import { History } from "@/features/history";
import { StartTopicCallout } from "@/features/metrics";
import { joinDetails } from "@/formatting";
import { BoardChart } from "./BoardChart";
import { BoardReading } from "./BoardReading";
import { ThresholdSection, ValueSection } from "./boardSections";
import { StatusChip } from "./StatusChip";
import { useBoard } from "./useBoard";

const chartValueCount = 36;

export function BoardScreen() {
  const { t } = useTranslation("boards");
  const query = useBoard();
  return (
    <QueryGate query={query} title={t("board")}>
      {(board) => <BoardDetail board={board} query={query} />}
    </QueryGate>
  );
}

function BoardDetail({ board, query }: { board: Board; query: Query<Board> }) {
  const { t } = useTranslation(["boards", "metrics"]);
  const { id, name, departmentName, direction, allowedActions } = board;
  const values = useApiQuery("listBoardValues", { id, limit: chartValueCount });
  const entries = values.data?.items ?? [];
  const [deleteBoard] = useDeleteBoardMutation();

  const deleteAction = useDeleteAction({
    label: t("delete"),
    question: t("deleteQuestion", { name }),
    message: t("deleteMessage"),
    successMessage: t("deleted"),
    deleteResource: () => deleteBoard({ id }).unwrap(),
  });

  return (
    <ScrollScreen
      title={name}
      subtitle={joinDetails(departmentName, t(`metrics:directionRules.${direction}`))}
      query={query}
      menu={[
        allowedActions.includes("edit") && {
          label: t("edit"),
          icon: Pencil,
          onPress: () => router.push(`/boards/${id}/edit`),
        },
        allowedActions.includes("delete") && deleteAction,
      ]}
      footer={
        allowedActions.includes("enterValue") && (
          <ActionBar
            primary={{
              label: t("values.enter"),
              icon: Plus,
              onPress: () => router.push(`/boards/${id}/value`),
            }}
          />
        )
      }
    >
      <View className="gap-2 pt-3">
        <Card className="gap-3">
          <View className="flex-row items-center justify-between gap-3">
            <BoardReading board={board} />
            <StatusChip status={board.status} />
          </View>
          {entries.length > 0 && <BoardChart board={board} entries={entries} />}
        </Card>
        {allowedActions.includes("startTopic") && (
          <StartTopicCallout sourceType="board" sourceId={id} />
        )}
      </View>
      <ThresholdSection board={board} />
      <ValueSection board={board} query={values} />
      <History refType="board" refId={id} />
    </ScrollScreen>
  );
}
