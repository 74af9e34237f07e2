import ArrowDownUp from "lucide-react-native/icons/arrow-down-up";
import { useTranslation } from "react-i18next";
import { usePagedList } from "@/api";
import { ListScreen, type ScreenProps } from "@/components";
import { useExportAction } from "@/features/spreadsheets";
import { MoveRow } from "./MoveRow";

/** The moves of one material, or of the whole plant. */
export function MoveList({ materialId, ...screen }: ScreenProps & { materialId?: string }) {
  const { t } = useTranslation("stock");
  const moves = usePagedList("listStockMoves", { materialId });
  const exportAction = useExportAction("stock-moves", { materialId });
  return (
    <ListScreen
      {...screen}
      query={moves}
      menu={[exportAction]}
      empty={{ icon: ArrowDownUp, title: t("moves.emptyTitle"), message: t("moves.emptyMessage") }}
      renderItem={(move) => <MoveRow move={move} showsMaterial={!materialId} />}
    />
  );
}
