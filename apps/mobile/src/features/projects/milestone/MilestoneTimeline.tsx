import { router } from "expo-router";
import Flag from "lucide-react-native/icons/flag";
import { useTranslation } from "react-i18next";
import type { Milestone, Project } from "@/api";
import { Callout, Section, Timeline } from "@/components";
import { MilestoneSummary } from "./MilestoneSummary";

type MilestoneTimelineProps = { project: Project; milestones: Milestone[] };

export function MilestoneTimeline({ project, milestones }: MilestoneTimelineProps) {
  const { t } = useTranslation(["projects", "common"]);
  const canManage = project.allowedActions.includes("createMilestone");
  const listPath = `/projects/${project.id}/milestones`;

  if (milestones.length === 0) {
    return (
      canManage && (
        <Callout
          className="mt-3"
          icon={Flag}
          label={t("milestones.add")}
          onPress={() => router.push(`${listPath}/new`)}
        />
      )
    );
  }

  const getMarker = ({ id, done }: Milestone) => {
    if (done) return "done";
    return id === project.nextMilestone?.id ? "current" : "plain";
  };

  return (
    <Section
      title={t("milestones.title")}
      action={
        canManage && {
          label: t("common:edit"),
          accessibleLabel: t("milestones.editAll"),
          onPress: () => router.push(listPath),
        }
      }
    >
      <Timeline
        items={milestones.map((milestone) => ({
          id: milestone.id,
          marker: getMarker(milestone),
          title: milestone.title,
          subtitle: <MilestoneSummary milestone={milestone} />,
        }))}
      />
    </Section>
  );
}
