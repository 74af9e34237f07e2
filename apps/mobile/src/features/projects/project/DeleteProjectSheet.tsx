import { useTranslation } from "react-i18next";
import { View } from "react-native";
import {
  useApiQuery,
  useDeleteProjectMutation,
  zProjectDeletionPreview,
  type Project,
} from "@/api";
import { Button, goBack, QueryContent, Sheet, Text, useAction, ValueRow } from "@/components";
import { formatNumber } from "@/formatting";

const countNames = zProjectDeletionPreview.keyof().options;

type DeleteProjectSheetProps = { project: Project; onClose: () => void };

export function DeleteProjectSheet({ project, onClose }: DeleteProjectSheetProps) {
  const { t } = useTranslation(["projects", "common"]);
  const { id, title } = project;
  const preview = useApiQuery("previewProjectDeletion", { id });
  const [deleteProject] = useDeleteProjectMutation();
  const deletion = useAction();

  async function deleteAndLeave() {
    await deleteProject({ id }).unwrap();
    onClose();
    goBack();
  }

  return (
    <Sheet title={t("project.deleteQuestion", { title })} onClose={onClose}>
      <Text color="neutral" className="px-4 pb-2">
        {t("project.deleteMessage")}
      </Text>
      <QueryContent query={preview}>
        {(counts) =>
          countNames.map((name) => (
            <ValueRow
              key={name}
              label={t(`project.deletionCounts.${name}`)}
              value={formatNumber(counts[name])}
            />
          ))
        }
      </QueryContent>
      <View className="gap-3 px-4 pt-4">
        <Button
          variant="danger"
          label={t("project.delete")}
          isDisabled={!preview.data}
          isLoading={deletion.isRunning}
          onPress={() => deletion.run(deleteAndLeave, { successMessage: t("project.deleted") })}
        />
        <Button variant="secondary" label={t("common:cancel")} onPress={onClose} />
      </View>
    </Sheet>
  );
}
