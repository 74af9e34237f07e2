import { useTranslation } from "react-i18next";
import { Text } from "@/components";
import { useDates } from "@/formatting";

type DueTextProps = { dueDate: string; overdue: boolean; completedAt?: string };

/** "Due 22 Jan", "2 days overdue" in red, or "Done 8 Jan". It can be nested in a caption. */
export function DueText({ dueDate, overdue, completedAt }: DueTextProps) {
  const { t } = useTranslation("projects");
  const dates = useDates();
  return (
    <Text variant="caption" color={overdue ? "danger" : "secondary"}>
      {completedAt
        ? t("node.doneOn", { date: dates.formatDate(dates.toLocalDate(completedAt)) })
        : dates.formatDueDate(dueDate)}
    </Text>
  );
}
