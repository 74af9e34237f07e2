import { router } from "expo-router";
import { Pressable, View } from "react-native";
import type { Board } from "@/api";
import { Text } from "@/components";
import { colors } from "@/theme/tokens";
import { BoardReading } from "./BoardReading";
import { statusStyles } from "./status";
import { StatusChip } from "./StatusChip";

export const boardsPerRow = 2;

export function BoardGridRow({ boards }: { boards: Board[] }) {
  return (
    <View className="flex-row gap-2 px-3">
      {Array.from({ length: boardsPerRow }, (_, index) => (
        <View key={index} className="flex-1">
          {boards[index] && <BoardTile board={boards[index]} />}
        </View>
      ))}
    </View>
  );
}

function BoardTile({ board }: { board: Board }) {
  const { id, name, status } = board;
  const stripeColor = colors[status ? statusStyles[status].color : "control-border"];
  return (
    <Pressable
      role="button"
      onPress={() => router.push(`/boards/${id}`)}
      className="grow overflow-hidden rounded-card border border-border bg-surface active:bg-tint"
    >
      <View className="h-1" style={{ backgroundColor: stripeColor }} />
      <View className="grow justify-between gap-1 p-3">
        <View className="flex-row flex-wrap items-start gap-1">
          <Text weight="semibold" numberOfLines={3} className="max-w-full grow">
            {name}
          </Text>
          <StatusChip status={status} />
        </View>
        <BoardReading board={board} />
      </View>
    </Pressable>
  );
}
