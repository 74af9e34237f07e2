import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import type { Topic, TopicRole, UserSummary } from "@/api";
import { Avatar, Row, Section } from "@/components";
import { joinDetails } from "@/formatting";

export function TeamSection({ topic }: { topic: Topic }) {
  const { t } = useTranslation(["topics", "common"]);

  function renderMember(user: UserSummary, role: TopicRole) {
    const isVacant = !user.active && role !== "participant" && topic.state !== "closed";
    const roleLabel = t(`roles.${role}`);
    return (
      <Row
        key={`${role}/${user.id}`}
        leading={<Avatar user={user} />}
        title={isVacant ? t("common:unassigned") : user.displayName}
        subtitle={
          isVacant ? t("team.deactivated", { role: roleLabel, name: user.displayName }) : roleLabel
        }
      />
    );
  }

  return (
    <Section
      title={joinDetails(t("team.title"), topic.departmentName)}
      action={
        topic.allowedActions.includes("edit") && {
          label: t("common:edit"),
          accessibleLabel: t("team.edit"),
          onPress: () => router.push(`/topics/${topic.id}/edit`),
        }
      }
    >
      {renderMember(topic.owner, "owner")}
      {renderMember(topic.reviewer, "reviewer")}
      {topic.participants.map((user) => renderMember(user, "participant"))}
    </Section>
  );
}
