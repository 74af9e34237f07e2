import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { useMaterial } from "@/offline";
import { MoveList } from "./MoveList";

export function MaterialMovesScreen() {
  const { t } = useTranslation("stock");
  const { id } = useLocalSearchParams<{ id: string }>();
  return <MoveList title={t("moves.title")} subtitle={useMaterial(id)?.name} materialId={id} />;
}
