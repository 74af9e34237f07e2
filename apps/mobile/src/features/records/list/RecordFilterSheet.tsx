import i18next from "i18next";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { z } from "zod";
import { zQualityRecordVerdict, zShortText, type Output } from "@/api";
import {
  Button,
  DateField,
  PickerField,
  SegmentedField,
  Sheet,
  SwitchField,
  TextField,
  useAppForm,
  zOptionalPickId,
  type PickerSource,
} from "@/components";
import { MaterialField } from "@/features/stock";
import { useMatchingTemplates } from "../useMatchingTemplates";
import type { RecordFilter } from "./recordFilter";
import type { FilterItems } from "./useFilterItems";

const zOptionalDate = z
  .string()
  .nullable()
  .transform((date) => date ?? undefined);

const schema = z
  .object({
    outputId: zOptionalPickId,
    materialId: zOptionalPickId,
    departmentId: zOptionalPickId,
    lot: zShortText.trim(),
    from: zOptionalDate,
    to: zOptionalDate,
    verdict: zQualityRecordVerdict.nullable().transform((verdict) => verdict ?? undefined),
    awaitingReview: z.boolean(),
    mine: z.boolean(),
  })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ["to"],
    error: () => i18next.t("records:filter.endBeforeStart"),
  });

type RecordFilterSheetProps = {
  filter: RecordFilter;
  items: FilterItems;
  onApply: (filter: RecordFilter) => void;
  onClose: () => void;
};

export function RecordFilterSheet({ filter, items, onApply, onClose }: RecordFilterSheetProps) {
  const { t } = useTranslation("records");
  const { control, submit } = useAppForm({
    schema,
    defaultValues: {
      ...items,
      lot: filter.lot ?? "",
      from: filter.from ?? null,
      to: filter.to ?? null,
      verdict: filter.verdict ?? null,
      awaitingReview: !!filter.awaitingReview,
      mine: !!filter.mine,
    },
    save: (values) => Promise.resolve(onApply(values)),
    onSaved: onClose,
  });
  const templateSource: PickerSource<Output> = {
    useItems: useMatchingTemplates,
    toOption: ({ id, title, projectTitle }) => ({ id, label: title, description: projectTitle }),
    emptyText: t("templates.emptyTitle"),
  };
  // Every condition is optional, so the fields do not repeat it.
  const optionalField = { control, isOptional: true, aside: "" };

  return (
    <Sheet title={t("filter.title")} onClose={onClose}>
      <View className="gap-3 px-4">
        <TextField
          {...optionalField}
          name="lot"
          label={t("lot")}
          autoCapitalize="characters"
          autoCorrect={false}
          onSubmitEditing={submit}
        />
        <PickerField
          {...optionalField}
          name="outputId"
          label={t("template")}
          source={templateSource}
        />
        <MaterialField {...optionalField} name="materialId" label={t("material")} />
        <View className="flex-row gap-3">
          {(["from", "to"] as const).map((name) => (
            <View key={name} className="flex-1">
              <DateField {...optionalField} name={name} label={t(`filter.${name}`)} />
            </View>
          ))}
        </View>
        <SegmentedField
          {...optionalField}
          name="verdict"
          label={t("filter.verdict")}
          options={zQualityRecordVerdict.options.map((value) => ({
            value,
            label: t(`verdicts.${value}`),
          }))}
        />
        <View>
          <SwitchField control={control} name="awaitingReview" label={t("awaitingReview")} />
          <SwitchField control={control} name="mine" label={t("filter.mine")} />
        </View>
        <Button label={t("filter.apply")} onPress={submit} />
      </View>
    </Sheet>
  );
}
