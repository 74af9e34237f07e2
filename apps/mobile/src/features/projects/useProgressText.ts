import { useTranslation } from "react-i18next";

type Progress = { nodeCount: number; doneNodeCount: number };

/** "5 of 12 nodes done" or "No nodes yet" */
export function useProgressText({ nodeCount, doneNodeCount }: Progress): string {
  const { t } = useTranslation("projects");
  return nodeCount === 0
    ? t("noNodes")
    : t("progress", { count: nodeCount, doneCount: doneNodeCount });
}
