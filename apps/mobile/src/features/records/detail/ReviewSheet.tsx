import { useTranslation } from "react-i18next";
import { useController } from "react-hook-form";
import { View } from "react-native";
import { z } from "zod";
import {
  useReviewQualityRecordMutation,
  zLongText,
  zQualityRecordDisposition,
  type QualityRecord,
} from "@/api";
import {
  Button,
  IconTile,
  InlineMessage,
  OptionRow,
  Sheet,
  Text,
  TextField,
  useAppForm,
  useFeedback,
} from "@/components";
import { tilesByDisposition } from "./dispositionTiles";

const schema = z.object({
  disposition: zQualityRecordDisposition.nullable().pipe(zQualityRecordDisposition),
  comment: zLongText.trim().transform((comment) => comment || undefined),
});

export function ReviewSheet({ record, onClose }: { record: QualityRecord; onClose: () => void }) {
  const { t } = useTranslation("records");
  const { showToast } = useFeedback();
  const [reviewRecord] = useReviewQualityRecordMutation();
  const form = useAppForm({
    schema,
    defaultValues: { disposition: null, comment: "" },
    save: (values) => reviewRecord({ id: record.id, qualityRecordReviewInput: values }).unwrap(),
    onSaved: () => {
      onClose();
      showToast(t("review.saved"));
    },
  });
  const { field, fieldState } = useController({ control: form.control, name: "disposition" });
  const errorMessage = fieldState.error ? t("review.dispositionMissing") : form.errorMessage;

  return (
    <Sheet title={t("review.disposition")} isDirty={form.isDirty} onClose={onClose}>
      <Text color="secondary" numberOfLines={2} className="px-4 pb-2">
        {record.headline}
      </Text>
      <View role="radiogroup" aria-label={t("review.disposition")}>
        {zQualityRecordDisposition.options.map((disposition) => (
          <OptionRow
            key={disposition}
            label={t(`dispositions.${disposition}`)}
            description={t(`review.descriptions.${disposition}`)}
            leading={<IconTile {...tilesByDisposition[disposition]} />}
            isSelected={field.value === disposition}
            onPress={() => field.onChange(disposition)}
          />
        ))}
      </View>
      <View className="gap-3 px-4 pt-3">
        <TextField
          control={form.control}
          name="comment"
          label={t("review.comment")}
          isOptional
          multiline
        />
        {errorMessage ? <InlineMessage text={errorMessage} /> : null}
        <Button label={t("review.save")} isLoading={form.isSubmitting} onPress={form.submit} />
      </View>
    </Sheet>
  );
}
