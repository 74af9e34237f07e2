import { router } from "expo-router";
import Archive from "lucide-react-native/icons/archive";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import Ruler from "lucide-react-native/icons/ruler";
import { useTranslation } from "react-i18next";
import { useUpdateOutputMutation, type Output, type Query } from "@/api";
import { ActionBar, Banner, Callout, ResourceGate, ScrollScreen, useAction } from "@/components";
import { Attachments } from "@/features/files";
import { History } from "@/features/history";
import { LatestRecords } from "@/features/records";
import { joinDetails } from "@/formatting";
import { TemplateFieldList } from "./TemplateFieldList";

export function OutputDetailScreen() {
  const { t } = useTranslation("outputs");
  return (
    <ResourceGate operationId="getOutput" title={t("detail.title")}>
      {(output, query) => <OutputDetail output={output} query={query} />}
    </ResourceGate>
  );
}

function OutputDetail({ output, query }: { output: Output; query: Query<unknown> }) {
  const { t } = useTranslation(["outputs", "records"]);
  const { id, title, version, allowedActions } = output;
  const [updateOutput] = useUpdateOutputMutation();
  const action = useAction();
  const isTemplate = output.templateFields.length > 0;
  const openEditor = allowedActions.includes("edit")
    ? () => router.push(`/outputs/${id}/edit`)
    : undefined;

  const saveArchived = (archived: boolean) =>
    updateOutput({ id, outputPatch: { version, archived } }).unwrap();
  const archiveOutput = () =>
    action.run(() => saveArchived(true), {
      confirmation: {
        title: t("detail.archiveQuestion", { title }),
        message: t("detail.archiveMessage"),
        confirmLabel: t("detail.archive"),
      },
      successMessage: t("detail.archivedToast"),
    });

  const mainAction = [
    allowedActions.includes("enterRecord") && {
      label: t("records:enter"),
      icon: Plus,
      onPress: () => router.push(`/outputs/${id}/record`),
    },
    allowedActions.includes("restore") && {
      label: t("detail.restore"),
      icon: ArchiveRestore,
      isLoading: action.isRunning,
      onPress: () =>
        action.run(() => saveArchived(false), { successMessage: t("detail.restoredToast") }),
    },
  ].find(Boolean);

  return (
    <ScrollScreen
      title={title}
      subtitle={joinDetails(t(`kinds.${output.kind}`), output.projectTitle)}
      query={query}
      menu={[
        openEditor && { label: t("editor.edit"), icon: Pencil, onPress: openEditor },
        allowedActions.includes("archive") && {
          label: t("detail.archive"),
          icon: Archive,
          onPress: archiveOutput,
        },
      ]}
      toolbar={output.archived && <Banner icon={Archive} text={t("detail.archivedNotice")} />}
      footer={mainAction && <ActionBar primary={mainAction} />}
    >
      {isTemplate && <TemplateFieldList output={output} onEdit={openEditor} />}
      <Attachments parentType="output" parentId={id} />
      {isTemplate && <LatestRecords outputId={id} />}
      {!isTemplate && openEditor && (
        <Callout icon={Ruler} className="mt-3" label={t("detail.addFields")} onPress={openEditor} />
      )}
      <History refType="output" refId={id} />
    </ScrollScreen>
  );
}
