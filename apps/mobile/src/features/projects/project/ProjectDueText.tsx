import { useTranslation } from "react-i18next";
import type { Project } from "@/api";
import { Text } from "@/components";
import { DueText } from "../DueText";
import { isProjectFinished } from "./isProjectFinished";

export function ProjectDueText({ project }: { project: Project }) {
  const { t } = useTranslation("projects");
  if (!isProjectFinished(project)) return <DueText {...project} />;
  return (
    <Text variant="caption" color="success">
      {t("list.finished")}
    </Text>
  );
}
