import { useTranslation } from "react-i18next";
import type { Milestone } from "@/api";
import { joinDetails, useDates } from "@/formatting";

/** Returns a function that formats "29 Jan · 1 of 5". */
export function useMilestoneSummary(): (milestone: Milestone) => string {
  const { t } = useTranslation("projects");
  const dates = useDates();
  return ({ dueDate, nodeCount, doneNodeCount }) =>
    joinDetails(
      dates.formatDate(dueDate),
      nodeCount === 0
        ? t("noNodes")
        : t("milestones.progress", { count: nodeCount, doneCount: doneNodeCount }),
    );
}
