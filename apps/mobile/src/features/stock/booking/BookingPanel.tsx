import { router } from "expo-router";
import MessageSquarePlus from "lucide-react-native/icons/message-square-plus";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import type { StockMoveDirection } from "@/api";
import { Button, IconButton, InlineMessage, TextField } from "@/components";
import type { CatalogueMaterial } from "@/offline";
import { MaterialSummary } from "../MaterialSummary";
import { BookingFields } from "./BookingFields";
import { useBooking } from "./useBooking";

type BookingPanelProps = {
  material: CatalogueMaterial;
  initialDirection: StockMoveDirection | undefined;
  onBooked: (direction: StockMoveDirection) => void;
  onCancel: () => void;
};

/** Books the material that was just scanned. */
export function BookingPanel({
  material,
  initialDirection,
  onBooked,
  onCancel,
}: BookingPanelProps) {
  const { t } = useTranslation(["stock", "common"]);
  const booking = useBooking({
    material,
    initialValues: { direction: initialDirection },
    onBooked,
  });
  const { form, submitLabel, shortageMessage } = booking;
  const [hasComment, setHasComment] = useState(false);

  return (
    <>
      <Pressable
        role="link"
        className="active:opacity-60"
        onPress={() => router.push(`/materials/${material.id}`)}
      >
        <MaterialSummary material={material} />
      </Pressable>
      <BookingFields booking={booking} returnKeyType="done" />
      {hasComment && (
        <TextField
          control={form.control}
          name="comment"
          label={t("booking.comment")}
          isOptional
          autoFocus
        />
      )}
      {form.errorMessage && !shortageMessage ? <InlineMessage text={form.errorMessage} /> : null}
      <View className="flex-row items-center gap-3">
        <Button variant="secondary" label={t("common:cancel")} onPress={onCancel} />
        <Button
          className="flex-1"
          label={submitLabel}
          isLoading={form.isSubmitting}
          isDisabled={!!shortageMessage}
          onPress={form.submit}
        />
        {!hasComment && (
          <IconButton
            icon={MessageSquarePlus}
            label={t("booking.addComment")}
            color="primary"
            className="-mx-1"
            onPress={() => setHasComment(true)}
          />
        )}
      </View>
    </>
  );
}
