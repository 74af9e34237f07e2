import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { zStockMoveDirection } from "@/api";
import { FieldGroup, FormScreen, goBack, QueryGate, TextField } from "@/components";
import { useQueueEntry, type CatalogueMaterial } from "@/offline";
import { MaterialSummary } from "../MaterialSummary";
import { useMaterialQuery } from "../useMaterialQuery";
import { BookingFields } from "./BookingFields";
import { useBooking } from "./useBooking";

type BookParams = { direction?: string; quantity?: string; comment?: string; queueEntry?: string };

/** The parameters direction, quantity and comment prefill the form. */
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
  const { direction, quantity, comment, queueEntry } = useLocalSearchParams<BookParams>();
  const booking = useBooking({
    material,
    initialValues: { direction: zStockMoveDirection.safeParse(direction).data, quantity, comment },
    queueEntry: useQueueEntry(queueEntry),
    onBooked: goBack,
  });
  const { form, submitLabel, shortageMessage } = booking;
  return (
    <FormScreen
      title={t("booking.title")}
      form={form}
      submitLabel={submitLabel}
      disabledReason={
        !!shortageMessage && t(material.onHand > 0 ? "booking.lowerQuantity" : "booking.noStock")
      }
    >
      <FieldGroup>
        <MaterialSummary material={material} />
        <BookingFields booking={booking} />
        <TextField control={form.control} name="comment" label={t("booking.comment")} isOptional />
      </FieldGroup>
    </FormScreen>
  );
}
