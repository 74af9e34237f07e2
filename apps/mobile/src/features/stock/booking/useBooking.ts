import * as Haptics from "expo-haptics";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useWatch } from "react-hook-form";
import { z } from "zod";
import { zLongText, type StockMoveDirection } from "@/api";
import { saveCancelled, useAppForm, useFeedback, zNumberText } from "@/components";
import { formatNumber, formatQuantity, joinDetails } from "@/formatting";
import { submitEntry, zQueuedMove, type CatalogueMaterial, type QueueEntry } from "@/offline";
import { useAppDispatch } from "@/store/hooks";

const schema = z.object({
  direction: zQueuedMove.shape.direction,
  quantity: zNumberText.pipe(zQueuedMove.shape.quantity),
  comment: zLongText,
});

type BookingOptions = {
  material: CatalogueMaterial;
  initialValues: Partial<z.input<typeof schema>>;
  /** The refused entry that this booking corrects. */
  queueEntry?: QueueEntry;
  onBooked: (direction: StockMoveDirection) => void;
};

/** The form of a stock move. It refuses an Out above the shown stock, and queues everything else. */
export function useBooking({ material, initialValues, queueEntry, onBooked }: BookingOptions) {
  const { t } = useTranslation(["stock", "common"]);
  const dispatch = useAppDispatch();
  const { showToast } = useFeedback();
  // The entry leaves the queue before the screen closes.
  const [queuedMove] = useState(() => zQueuedMove.safeParse(queueEntry?.body).data);
  const exceedsStock = (direction: StockMoveDirection, quantity: number) =>
    direction === "out" && quantity > material.onHand;

  const form = useAppForm({
    schema,
    defaultValues: {
      direction: queuedMove?.direction ?? initialValues.direction ?? "in",
      quantity: String(queuedMove?.quantity ?? initialValues.quantity ?? 1),
      comment: queuedMove?.comment ?? initialValues.comment ?? "",
    },
    async save(values) {
      const { direction } = values;
      if (exceedsStock(direction, values.quantity)) return saveCancelled;
      const quantity = formatQuantity(values.quantity, material.unit);
      const outcome = await dispatch(
        submitEntry({
          kind: "stockMove",
          targetId: material.id,
          body: {
            ...values,
            materialId: material.id,
            at: queuedMove?.at ?? new Date().toISOString(),
          },
          title: material.name,
          summary: joinDetails(t(`booking.summary.${direction}`, { quantity }), material.code),
          replacesClientId: queueEntry?.clientId,
        }),
      );
      void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
      showToast(
        outcome === "sent"
          ? t(`booking.done.${direction}`, { quantity })
          : t("common:sync.savedOffline"),
      );
      return direction;
    },
    onSaved: onBooked,
  });

  const [direction, quantityText] = useWatch({
    control: form.control,
    name: ["direction", "quantity"],
  });
  const quantity = schema.shape.quantity.safeParse(quantityText).data;
  // From submission on, the shown stock already includes this move.
  const isSubmitted = form.isSubmitting || form.getIsSaved();
  const hasShortage = !isSubmitted && exceedsStock(direction, quantity ?? 0);

  return {
    form,
    shortageMessage: hasShortage
      ? t("booking.shortage", { quantity: formatNumber(material.onHand) })
      : undefined,
    submitLabel: quantity
      ? t(`booking.submit.${direction}`, { quantity: formatNumber(quantity) })
      : t("booking.title"),
  };
}

export type Booking = ReturnType<typeof useBooking>;
