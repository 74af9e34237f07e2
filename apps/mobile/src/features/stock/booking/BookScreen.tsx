import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { FieldGroup, FormScreen, goBack, QueryGate, TextField } from "@/components";
import { useQueueEntry, type CatalogueMaterial } from "@/offline";
import { MaterialSummary } from "../MaterialSummary";
import { useMaterialQuery } from "../useMaterialQuery";
import { BookingFields } from "./BookingFields";
import { useBooking } from "./useBooking";

export function BookScreen() {
  const { t } = useTranslation("stock");
  const { id, queueEntry } = useLocalSearchParams<{ id: string; queueEntry?: string }>();
  return (
    <QueryGate query={useMaterialQuery(id)} title={t("booking.title")}>
      {(material) => <BookForm material={material} clientId={queueEntry} />}
    </QueryGate>
  );
}

function BookForm({ material, clientId }: { material: CatalogueMaterial; clientId?: string }) {
  const { t } = useTranslation("stock");
  const booking = useBooking({ material, queueEntry: useQueueEntry(clientId), onBooked: goBack });
  const { form, submitLabel, shortageMessage } = booking;
  return (
    <FormScreen
      title={t("booking.title")}
      form={form}
      submitLabel={submitLabel}
      disabledReason={!!shortageMessage && t("booking.lowerQuantity")}
    >
      <FieldGroup>
        <MaterialSummary material={material} />
        <BookingFields booking={booking} />
        <TextField control={form.control} name="comment" label={t("booking.comment")} isOptional />
      </FieldGroup>
    </FormScreen>
  );
}
