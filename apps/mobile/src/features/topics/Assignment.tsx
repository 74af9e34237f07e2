import { useTranslation } from "react-i18next";
import type { TopicTask } from "@/api";
import { Text } from "@/components";
import { useDates } from "@/formatting";

type AssignmentProps = {
  item: Pick<TopicTask, "owner" | "dueDate" | "isOverdue" | "isUnassigned">;
  isFinished: boolean;
};

/** The owner of a topic or task and, until it is finished, its due date. Part of a subtitle. */
export function Assignment({ item, isFinished }: AssignmentProps) {
  const { t } = useTranslation();
  const dates = useDates();
  return (
    <>
      <Text variant="caption" color={item.isUnassigned ? "warning" : undefined}>
        {item.isUnassigned ? t("unassigned") : item.owner.displayName}
      </Text>
      {!isFinished && (
        <>
          {" · "}
          <Text variant="caption" color={item.isOverdue ? "danger" : undefined}>
            {dates.formatDueDate(item.dueDate)}
          </Text>
        </>
      )}
    </>
  );
}
