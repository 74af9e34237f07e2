import { router } from "expo-router";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Node } from "@/api";
import { Avatar, IconTile, Row, Text } from "@/components";
import { joinDetails, useDates } from "@/formatting";

/** The header may truncate a longer title, so the body repeats it in full. */
const maxHeaderTitleLength = 36;

/** The node's rejection comment, owner, deadline and project. */
export function NodeSummary({ node }: { node: Node }) {
  const { t } = useTranslation(["projects", "common"]);
  const { title, owner, unassigned, rejectionComment } = node;
  return (
    <>
      {rejectionComment ? (
        <View accessible className="gap-0.5 border-b border-danger-band bg-danger-soft px-4 py-3">
          <Text variant="caption" weight="semibold" color="danger">
            {t("node.rejectionReason")}
          </Text>
          <Text>{rejectionComment}</Text>
        </View>
      ) : null}
      {title.length > maxHeaderTitleLength && (
        <Text weight="medium" className="border-b border-separator bg-surface px-4 py-3">
          {title}
        </Text>
      )}
      <Row
        leading={<Avatar user={{ ...owner, active: !unassigned }} />}
        title={unassigned ? t("common:unassigned") : owner.displayName}
        subtitle={
          unassigned ? t("node.formerOwner", { name: owner.displayName }) : t("fields.owner")
        }
        trailing={<NodeDeadline node={node} />}
      />
      <Row
        leading={<IconTile icon={ClipboardList} />}
        title={node.projectTitle}
        subtitle={joinDetails(
          t("projectNumber", { number: node.projectNumber }),
          node.milestoneTitle,
        )}
        onPress={() => router.push(`/projects/${node.projectId}`)}
      />
    </>
  );
}

function NodeDeadline({ node }: { node: Node }) {
  const { t } = useTranslation(["projects", "common"]);
  const dates = useDates();
  const { dueDate, completedAt, overdue } = node;

  function formatHeadline() {
    if (completedAt) {
      return t("node.doneOn", { date: dates.formatDate(dates.toLocalDate(completedAt)) });
    }
    const dayCount = dates.countDaysUntil(dueDate);
    if (dayCount < 0) return dates.formatDueDate(dueDate);
    return dayCount > 1 ? t("node.inDays", { count: dayCount }) : dates.formatRelativeDate(dueDate);
  }

  return (
    <View className="shrink">
      <Text weight="semibold" color={overdue ? "danger" : "text"} className="text-right">
        {formatHeadline()}
      </Text>
      <Text variant="caption" className="text-right">
        {t("common:dates.due", { date: dates.formatDate(dueDate) })}
      </Text>
    </View>
  );
}
