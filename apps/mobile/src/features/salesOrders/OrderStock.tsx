import Big from "big.js";
import { router } from "expo-router";
import ArrowUpFromLine from "lucide-react-native/icons/arrow-up-from-line";
import Package from "lucide-react-native/icons/package";
import { useTranslation } from "react-i18next";
import { useCompleteList, type SalesOrder, type StockMove } from "@/api";
import { Callout, Chip, IconTile, NoteRow, Row, Section } from "@/components";
import { MoveRow } from "@/features/stock";
import { formatNumber, formatQuantity, joinDetails, toNumberText } from "@/formatting";
import { useMaterial, useWaitingEntries, zQueuedMove } from "@/offline";

function sumNetOut(moves: Pick<StockMove, "direction" | "quantity">[]): number {
  return moves.reduce(
    (sum, { direction, quantity }) => sum + (direction === "out" ? quantity : -quantity),
    0,
  );
}

/** The order's item, the moves that were booked for the order, and the booking of the remainder. */
export function OrderStock({ order }: { order: SalesOrder }) {
  const { t } = useTranslation("salesOrders");
  const { number, materialId, quantity, unit, status } = order;
  const query = useCompleteList("listStockMoves", { materialId, comment: number });
  const isLoading = !query.data && !query.error;
  const sentMoves = query.data ?? [];
  const waitingMoves = useWaitingEntries(materialId, zQueuedMove)
    .filter(({ clientId }) => !sentMoves.some((move) => move.clientId === clientId))
    .map(({ body }) => body)
    .filter(({ comment }) => comment === number);
  const moves = [...waitingMoves, ...sentMoves];
  const bookedQuantity = sumNetOut(moves);
  const remainingQuantity = new Big(quantity).minus(bookedQuantity).toNumber();

  const openBooking = () =>
    router.push({
      pathname: `/materials/${materialId}/book`,
      params: { direction: "out", quantity: toNumberText(remainingQuantity), orderNumber: number },
    });

  return (
    <>
      <Section title={t("item")}>
        <ItemRow order={order} remainingQuantity={remainingQuantity} />
        {!isLoading && status !== "closed" && remainingQuantity > 0 && (
          <Callout
            className="mt-2"
            icon={ArrowUpFromLine}
            label={
              bookedQuantity > 0
                ? t("bookRemainder", { quantity: formatQuantity(remainingQuantity, unit) })
                : t("bookOut")
            }
            onPress={openBooking}
          />
        )}
      </Section>
      {moves.length > 0 && (
        <Section
          title={t("bookedOut", {
            booked: formatNumber(bookedQuantity),
            ordered: formatNumber(quantity),
          })}
        >
          {waitingMoves.length > 0 && (
            <NoteRow
              text={t("waitingMoves", { quantity: formatQuantity(sumNetOut(waitingMoves), unit) })}
            />
          )}
          {sentMoves.map((move) => (
            <MoveRow key={move.id} move={move} />
          ))}
        </Section>
      )}
    </>
  );
}

function ItemRow({ order, remainingQuantity }: { order: SalesOrder; remainingQuantity: number }) {
  const { t } = useTranslation("salesOrders");
  const { materialId, unit, status } = order;
  const material = useMaterial(materialId);
  const shortage =
    material && status === "open"
      ? new Big(remainingQuantity).minus(material.onHand).toNumber()
      : 0;
  return (
    <Row
      leading={<IconTile icon={Package} />}
      title={order.itemName}
      subtitle={joinDetails(
        order.itemCode,
        material && t("onHand", { quantity: formatQuantity(material.onHand, unit) }),
      )}
      trailing={
        shortage > 0 && (
          <Chip tone="danger" label={t("shortage", { quantity: formatQuantity(shortage, unit) })} />
        )
      }
      hasChevron
      onPress={() => router.push(`/materials/${materialId}`)}
    />
  );
}
