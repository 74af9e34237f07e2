import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import type { Project } from "@/api";
import { ProgressBar, Text } from "@/components";
import { ProjectDueText } from "./ProjectDueText";

/** A project's progress, for a row of cards. */
export function ProjectCard({ project }: { project: Project }) {
  const { t } = useTranslation("projects");
  const { id, title, percentComplete, nodeCount, doneNodeCount } = project;
  return (
    <Pressable
      role="button"
      onPress={() => router.push(`/projects/${id}`)}
      className="flex-1 justify-between gap-1 rounded-card border border-border bg-surface px-3 py-3.5 active:bg-tint"
    >
      <Text weight="semibold" numberOfLines={2}>
        {title}
      </Text>
      <View className="gap-1.5">
        <View className="flex-row flex-wrap items-baseline gap-x-1.5">
          <Text variant="figure">{percentComplete}%</Text>
          <Text variant="caption">
            {nodeCount === 0
              ? t("noNodes")
              : t("milestones.progress", { count: nodeCount, doneCount: doneNodeCount })}
          </Text>
        </View>
        <ProgressBar label={t("progressLabel")} percent={percentComplete} />
        <ProjectDueText project={project} />
      </View>
    </Pressable>
  );
}
