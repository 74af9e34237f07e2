import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { z } from "zod";
import { zLongText, type EffectComparison } from "@/api";
import { Button, InlineMessage, SegmentedField, Sheet, TextField, useAppForm } from "@/components";
import { EffectFigures } from "./EffectSection";

const schema = z.object({
  isEffective: z.boolean().nullable().pipe(z.boolean()),
  comment: zLongText.trim(),
});

type ClosingSheetProps = {
  comparison: EffectComparison | undefined;
  onSubmit: (verdict: z.output<typeof schema>) => Promise<unknown>;
  onClose: () => void;
};

/** Asks for the verdict beside the evidence. It has no default, so the reviewer has to decide. */
export function ClosingSheet({ comparison, onSubmit, onClose }: ClosingSheetProps) {
  const { t } = useTranslation("topics");
  const form = useAppForm({
    schema,
    defaultValues: { isEffective: null, comment: "" },
    save: onSubmit,
    onSaved: onClose,
  });
  return (
    <Sheet title={t("actions.close")} onClose={onClose}>
      <View className="gap-4 px-4">
        {comparison && (
          <View className="rounded-card bg-screen p-4">
            <EffectFigures comparison={comparison} />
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
