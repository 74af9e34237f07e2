import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import type { Node } from "@/api";
import { NoteRow, Section, ValueRow } from "@/components";

export function NodeDataSection({ node }: { node: Node }) {
  const { t } = useTranslation(["projects", "common"]);
  const { id, data, dataKeys, allowedActions } = node;
  const canEdit = allowedActions.includes("editData");
  const isEmpty = dataKeys.length === 0;
  return (
    <Section
      title={t("data.title")}
      action={
        canEdit && {
          label: t(isEmpty ? "common:add" : "common:edit"),
          accessibleLabel: t(isEmpty ? "data.add" : "data.edit"),
          onPress: () => router.push(`/nodes/${id}/data`),
        }
      }
    >
      {isEmpty && <NoteRow text={t(canEdit ? "data.emptyEditable" : "data.empty")} />}
      {dataKeys.map((name) => (
        <ValueRow key={name} label={name} value={data[name] || "–"} />
      ))}
    </Section>
  );
}
