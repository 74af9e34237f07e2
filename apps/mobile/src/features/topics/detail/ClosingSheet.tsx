import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { z } from "zod";
import { zLongText, type TopicEffect } from "@/api";
import {
  Button,
  InlineMessage,
  SegmentedField,
  Sheet,
  Text,
  TextField,
  useAppForm,
} from "@/components";
import { describeEvidence } from "../effect";
import { EffectFigures } from "./EffectSection";

const schema = z.object({
  isEffective: z.boolean().nullable().pipe(z.boolean()),
  comment: zLongText.trim(),
});

type ClosingSheetProps = {
  effect: TopicEffect | undefined;
  onSubmit: (verdict: z.output<typeof schema>) => Promise<unknown>;
  onClose: () => void;
};

/** Asks for the verdict beside the evidence. It has no default, so the reviewer has to decide. */
export function ClosingSheet({ effect, onSubmit, onClose }: ClosingSheetProps) {
  const { t } = useTranslation("topics");
  const form = useAppForm({
    schema,
    defaultValues: { isEffective: null, comment: "" },
    save: onSubmit,
    onSaved: onClose,
  });
  return (
    <Sheet title={t("actions.close")} isDirty={form.isDirty} onClose={onClose}>
      <View className="gap-4 px-4">
        {effect?.comparison && (
          <View className="gap-2 rounded-card bg-screen p-4">
            <EffectFigures comparison={effect.comparison} />
            <Text variant="caption">
              {describeEvidence(effect.comparison, !!effect.correctedAt)}
            </Text>
          </View>
        )}
        <SegmentedField
          control={form.control}
          name="isEffective"
          label={t("verdict.question")}
          options={[
            { value: true, label: t("verdict.effective") },
            { value: false, label: t("verdict.notEffective") },
          ]}
        />
        <TextField
          control={form.control}
          name="comment"
          label={t("verdict.comment")}
          multiline
          isOptional
        />
        {form.errorMessage ? <InlineMessage text={form.errorMessage} /> : null}
        <Button label={t("verdict.submit")} isLoading={form.isSubmitting} onPress={form.submit} />
      </View>
    </Sheet>
  );
}
