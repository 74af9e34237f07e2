import { useLocalSearchParams } from "expo-router";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import Ruler from "lucide-react-native/icons/ruler";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useApiQuery, zQualityRecordInput, type Query } from "@/api";
import { Banner, EmptyState, QueryGate, ScrollScreen } from "@/components";
import { useQueueEntry, type QueueEntry } from "@/offline";
import { usePickedMaterial } from "../usePickedMaterial";
import { RecordEntryForm, type RecordEntryFormProps } from "./RecordEntryForm";
import { getDraftKey } from "./recordForm";
import { useEntryTemplate, type EntryTemplate } from "./useEntryTemplate";

type EntryParams = {
  id: string;
  /** The clientId of a queued entry to correct. */
  queueEntry?: string;
  /** The ID of a voided record to enter again. */
  voidedRecord?: string;
  lot?: string;
  materialId?: string;
};

const zQueuedBody = zQualityRecordInput.omit({ clientId: true }).partial();

export function RecordEntryScreen() {
  const params = useLocalSearchParams<EntryParams>();
  // The entry leaves the queue when it is sent, which is before this screen closes.
  const [queueEntry] = useState(useQueueEntry(params.queueEntry));
  if (queueEntry) return <Correction entry={queueEntry} />;
  if (params.voidedRecord) return <Reentry outputId={params.id} recordId={params.voidedRecord} />;
  return <NewEntry {...params} />;
}

function NewEntry({ id, lot, materialId }: EntryParams) {
  const material = usePickedMaterial(materialId);
  return (
    <TemplateGate
      query={useEntryTemplate(id)}
      initialContent={{ lot, material, values: {} }}
      draftKey={getDraftKey(id)}
    />
  );
}

function Correction({ entry }: { entry: QueueEntry }) {
  const { title, targetId, refusal } = entry;
  const body = zQueuedBody.safeParse(entry.body).data;
  const templateVersion = body?.templateVersion;
  const material = usePickedMaterial(body?.materialId);
  return (
    <TemplateGate
      query={useEntryTemplate(targetId, templateVersion ? { templateVersion, title } : undefined)}
      initialContent={{ lot: body?.lot, material, values: body?.values ?? {} }}
      replacedEntry={entry}
      banner={refusal && <Banner icon={CircleAlert} tone="danger" text={refusal.message} />}
    />
  );
}

function Reentry({ outputId, recordId }: { outputId: string; recordId: string }) {
  const { t } = useTranslation("records");
  const template = useEntryTemplate(outputId);
  const record = useApiQuery("getQualityRecord", { id: recordId });
  const material = usePickedMaterial(record.data?.material?.id);
  return (
    <QueryGate query={record} title={t("enter")}>
      {({ lot, values }) => (
        <TemplateGate
          query={template}
          initialContent={{ lot, material, values }}
          banner={<Banner icon={RotateCcw} tone="info" text={t("entry.reentryNotice")} />}
        />
      )}
    </QueryGate>
  );
}

function TemplateGate({
  query,
  ...form
}: Omit<RecordEntryFormProps, "template"> & { query: Query<EntryTemplate> }) {
  const { t } = useTranslation("records");
  return (
    <QueryGate query={query} title={t("enter")}>
      {(template) =>
        template.templateFields.length > 0 ? (
          <RecordEntryForm template={template} {...form} />
        ) : (
          <ScrollScreen title={template.title} query={query}>
            <EmptyState
              icon={Ruler}
              title={t("entry.noFieldsTitle")}
              message={t("entry.noFieldsMessage")}
            />
          </ScrollScreen>
        )
      }
    </QueryGate>
  );
}
