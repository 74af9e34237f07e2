import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { zStockMoveDirection } from "@/api";
import { FieldGroup, FormScreen, goBack, QueryGate, TextField } from "@/components";
import { useQueueEntry, type CatalogueMaterial } from "@/offline";
import { MaterialSummary } from "../MaterialSummary";
import { useMaterialQuery } from "../useMaterialQuery";
import { BookingFields } from "./BookingFields";
import { useBooking } from "./useBooking";

type BookParams = {
  direction?: string;
  quantity?: string;
  /** Becomes the move's comment, by which the sales order finds the move. */
  orderNumber?: string;
  queueEntry?: string;
};

/** The parameters direction and quantity prefill the form. */
export function BookScreen() {
  const { t } = useTranslation("stock");
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryGate query={useMaterialQuery(id)} title={t("booking.title")}>
      {(material) => <BookForm material={material} />}
    </QueryGate>
  );
}

function BookForm({ material }: { material: CatalogueMaterial }) {
  const { t } = useTranslation("stock");
  const { direction, quantity, orderNumber, queueEntry } = useLocalSearchParams<BookParams>();
  const booking = useBooking({
    material,
    initialValues: {
      direction: zStockMoveDirection.safeParse(direction).data,
      quantity,
      comment: orderNumber,
    },
    queueEntry: useQueueEntry(queueEntry),
    onBooked: goBack,
  });
  const { form, submitLabel, shortageMessage } = booking;
  return (
    <FormScreen
      title={t("booking.title")}
      subtitle={orderNumber && t("booking.forOrder", { orderNumber })}
      form={form}
      submitLabel={submitLabel}
      disabledReason={
        !!shortageMessage && t(material.onHand > 0 ? "booking.lowerQuantity" : "booking.noStock")
      }
    >
      <FieldGroup>
        <MaterialSummary material={material} />
        <BookingFields booking={booking} />
        {!orderNumber && (
          <TextField
            control={form.control}
            name="comment"
            label={t("booking.comment")}
            isOptional
          />
        )}
      </FieldGroup>
    </FormScreen>
  );
}
