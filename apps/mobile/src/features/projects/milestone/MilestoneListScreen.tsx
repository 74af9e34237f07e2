import { router, useLocalSearchParams } from "expo-router";
import Flag from "lucide-react-native/icons/flag";
import { useTranslation } from "react-i18next";
import { useApiQuery, useCompleteList, type Milestone } from "@/api";
import { IconTile, ListScreen, Row, type Tone } from "@/components";
import { MilestoneSummary } from "./MilestoneSummary";

function getTone({ done, overdue }: Milestone): Tone {
  if (done) return "success";
  return overdue ? "danger" : "info";
}

export function MilestoneListScreen() {
  const { t } = useTranslation("projects");
  const { id } = useLocalSearchParams<{ id: string }>();
  const project = useApiQuery("getProject", { id }).data;
  const milestones = useCompleteList("listMilestones", { id });

  return (
    <ListScreen
      title={t("milestones.title")}
      subtitle={project?.title}
      query={milestones}
      create={
        project?.allowedActions.includes("createMilestone") && {
          label: t("milestones.new"),
          onPress: () => router.push(`/projects/${id}/milestones/new`),
        }
      }
      empty={{
        icon: Flag,
        title: t("milestones.emptyTitle"),
        message: t("milestones.emptyMessage"),
      }}
      renderItem={(milestone) => (
        <Row
          leading={<IconTile icon={Flag} tone={getTone(milestone)} />}
          title={milestone.title}
          subtitle={<MilestoneSummary milestone={milestone} />}
          onPress={
            milestone.allowedActions.includes("edit")
              ? () => router.push(`/milestones/${milestone.id}`)
              : undefined
          }
        />
      )}
    />
  );
}
