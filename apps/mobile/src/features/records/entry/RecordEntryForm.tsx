import { router } from "expo-router";
import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FieldGroup, FormScreen, goBack, TextField, useAppForm } from "@/components";
import { ScanButton } from "@/features/scan";
import { MaterialField } from "@/features/stock";
import { joinDetails } from "@/formatting";
import type { QueueEntry } from "@/offline";
import { FieldEntry } from "./FieldEntry";
import { createRecordSchema, toFormValues, type RecordContent, type InputName } from "./recordForm";
import type { EntryTemplate } from "./useEntryTemplate";
import { useRecordSubmission } from "./useRecordSubmission";

export type RecordEntryFormProps = {
  template: EntryTemplate;
  initialContent: RecordContent;
  draftKey?: string;
  replacedEntry?: QueueEntry;
  banner?: ReactNode;
};

export function RecordEntryForm(props: RecordEntryFormProps) {
  const { template, initialContent, draftKey, replacedEntry, banner } = props;
  const { t } = useTranslation("records");
  const { reviewNotice, submitRecord } = useRecordSubmission(template, replacedEntry);
  const [focusRequest, setFocusRequest] = useState<{ name: InputName }>();

  const form = useAppForm({
    schema: createRecordSchema(template.templateFields),
    defaultValues: toFormValues(template.templateFields, initialContent),
    draftKey,
    save: (content) => submitRecord(content, (name) => setFocusRequest({ name })),
    onSaved: ({ lot, material }: RecordContent) => {
      if (replacedEntry) return goBack();
      router.dismissTo({
        pathname: "/records",
        params: { savedOutputId: template.id, savedLot: lot, savedMaterialId: material?.id },
      });
    },
  });
  const { control, setFocus, setValue } = form;

  // An effect, so that the input is focused after the sheet has closed.
  useEffect(() => {
    if (focusRequest) setFocus(focusRequest.name, { shouldSelect: true });
  }, [focusRequest, setFocus]);

  return (
    <FormScreen
      title={template.title}
      subtitle={joinDetails(
        t("version", { number: template.templateVersion }),
        template.projectTitle,
      )}
      toolbar={banner}
      form={form}
      submitLabel={t("entry.save")}
    >
      <FieldGroup>
        <TextField
          control={control}
          name="lot"
          label={t("lot")}
          isOptional
          autoCapitalize="characters"
          autoCorrect={false}
          trailing={<ScanButton onScan={(text) => setValue("lot", text, { shouldDirty: true })} />}
        />
      </FieldGroup>
      {template.templateFields.map((field) => (
        <FieldEntry key={field.key} control={control} field={field} reviewNotice={reviewNotice} />
      ))}
      <FieldGroup>
        <MaterialField control={control} name="materialId" label={t("material")} isOptional />
      </FieldGroup>
    </FormScreen>
  );
}
