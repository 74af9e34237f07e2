import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { useFieldArray } from "react-hook-form";
import { View } from "react-native";
import { zOutputKind, type Output } from "@/api";
import { Button, FieldGroup, Section, SegmentedField, Text, TextField } from "@/components";
import { DepartmentField } from "@/features/directory";
import { FieldEditor } from "./FieldEditor";
import { maxFieldCount, newFieldValues, type OutputControl } from "./outputForm";

type OutputFieldsProps = { control: OutputControl; savedOutput?: Output };

/** The inputs that the create and edit forms share. */
export function OutputFields({ control, savedOutput }: OutputFieldsProps) {
  const { t } = useTranslation("outputs");
  const { fields, append, remove, swap } = useFieldArray({ control, name: "templateFields" });
  const isFull = fields.length >= maxFieldCount;

  function addField() {
    append(newFieldValues, { focusName: `templateFields.${fields.length}.label` });
  }

  function getNotice() {
    if (isFull) return t("editor.fieldLimitReached", { count: maxFieldCount });
    if (fields.length === 0) return t("editor.noFields");
    return savedOutput && t("editor.versionNotice", { number: savedOutput.templateVersion + 1 });
  }
  const notice = getNotice();

  return (
    <>
      <FieldGroup>
        <TextField control={control} name="title" label={t("editor.title")} />
        <SegmentedField
          control={control}
          name="kind"
          label={t("editor.kind")}
          hint={savedOutput ? undefined : t("editor.filesHint")}
          options={zOutputKind.options.map((value) => ({ value, label: t(`kinds.${value}`) }))}
        />
      </FieldGroup>
      <Section title={t("editor.fields")}>
        <View className="gap-2">
          {fields.map(({ id }, index) => (
            <FieldEditor
              key={id}
              control={control}
              index={index}
              isLast={index === fields.length - 1}
              onMove={(targetIndex) => swap(index, targetIndex)}
              onRemove={() => remove(index)}
            />
          ))}
          <Button
            variant="secondary"
            icon={Plus}
            label={t("editor.addField")}
            isDisabled={isFull}
            className="mx-3"
            onPress={addField}
          />
          {notice ? (
            <Text variant="caption" className="mb-2 px-4">
              {notice}
            </Text>
          ) : null}
        </View>
      </Section>
      {fields.length > 0 && (
        <FieldGroup>
          <DepartmentField
            control={control}
            name="reviewDepartmentId"
            label={t("editor.reviewDepartment")}
            hint={t(savedOutput ? "editor.reviewHint" : "editor.defaultReviewHint")}
            isOptional={!savedOutput}
          />
        </FieldGroup>
      )}
    </>
  );
}
