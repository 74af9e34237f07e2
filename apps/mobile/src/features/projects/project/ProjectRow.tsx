import { router } from "expo-router";
import Flag from "lucide-react-native/icons/flag";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import type { Project } from "@/api";
import { Chip, Icon, ProgressBar, Text } from "@/components";
import { formatQuantity } from "@/formatting";
import { DueText } from "../DueText";
import { OwnerText } from "../OwnerText";
import { useProgressText } from "../useProgressText";
import { ProjectDueText } from "./ProjectDueText";

export function ProjectRow({ project }: { project: Project }) {
  const { t } = useTranslation("projects");
  const { id, title, number, percentComplete, overdueNodeCount } = project;
  const progressText = useProgressText(project);
  return (
    <Pressable
      role="button"
      onPress={() => router.push(`/projects/${id}`)}
      className="gap-2 border-b border-separator bg-surface px-4 py-3 active:bg-tint"
    >
      <View className="flex-row items-start gap-3">
        <View className="flex-1">
          <Text weight="semibold" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" numberOfLines={2}>
            {t("projectNumber", { number })} · <OwnerText {...project} /> · {progressText}
          </Text>
        </View>
        <Text variant="title">{formatQuantity(percentComplete, "%")}</Text>
      </View>
      <ProgressBar label={t("progressLabel")} percent={percentComplete} />
      <View className="min-h-5 flex-row items-center gap-1.5">
        <Icon icon={Flag} size={14} />
        <Text variant="caption" numberOfLines={2} className="flex-1">
          <NextStepText project={project} />
        </Text>
        {overdueNodeCount > 0 && (
          <Chip tone="danger" label={t("overdueCount", { count: overdueNodeCount })} />
        )}
      </View>
    </Pressable>
  );
}

function NextStepText({ project }: { project: Project }) {
  const { t } = useTranslation("projects");
  const { nextMilestone } = project;
  if (!nextMilestone) return <ProjectDueText project={project} />;
  return (
    <>
      {t("list.nextMilestone", { title: nextMilestone.title })} · <DueText {...nextMilestone} />
    </>
  );
}
