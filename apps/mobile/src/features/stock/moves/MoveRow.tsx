import { router } from "expo-router";
import ClipboardCheck from "lucide-react-native/icons/clipboard-check";
import { useTranslation } from "react-i18next";
import type { StockMove } from "@/api";
import { IconTile, Row } from "@/components";
import { joinDetails, useDates } from "@/formatting";
import { directionIcons } from "../directionIcons";
import { formatStockChange } from "../formatStockChange";
import { QuantityColumn } from "../QuantityColumn";

/** With showsMaterial, as in the plant's list, the row names its material and opens it. */
export function MoveRow({ move, showsMaterial }: { move: StockMove; showsMaterial?: boolean }) {
  const { t } = useTranslation("stock");
  const dates = useDates();
  const { direction, reason, quantity, unit } = move;
  const isIn = direction === "in";
  const reasonLabel = reason !== "booking" && t(`moves.reasons.${reason}`);
  return (
    <Row
      leading={
        <IconTile
          icon={reason === "count" ? ClipboardCheck : directionIcons[direction]}
          tone={isIn ? "success" : "neutral"}
        />
      }
      title={showsMaterial ? move.materialName : reasonLabel || t(`moves.directions.${direction}`)}
      subtitle={joinDetails(
        move.author.displayName,
        dates.formatDateTime(move.at),
        showsMaterial && reasonLabel,
        move.comment,
      )}
      trailing={
        <QuantityColumn
          quantity={formatStockChange(isIn ? quantity : -quantity, unit)}
          color={isIn ? "success" : "text"}
        />
      }
      onPress={showsMaterial ? () => router.push(`/materials/${move.materialId}`) : undefined}
    />
  );
}
