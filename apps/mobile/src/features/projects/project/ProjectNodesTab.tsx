import { router } from "expo-router";
import ListChecks from "lucide-react-native/icons/list-checks";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useCompleteList, type Project } from "@/api";
import { ListScreen, Section, type ScreenProps } from "@/components";
import { MilestoneTimeline } from "../milestone/MilestoneTimeline";
import { NodeRow } from "../node/NodeRow";
import { sortNodesByMilestone } from "./sortNodesByMilestone";

export function ProjectNodesTab({ project, screen }: { project: Project; screen: ScreenProps }) {
  const { t } = useTranslation("projects");
  const { id, allowedActions } = project;
  const nodes = useCompleteList("listProjectNodes", { id });
  const milestones = useCompleteList("listMilestones", { id });
  const sortedNodes = useMemo(
    () => nodes.data && milestones.data && sortNodesByMilestone(nodes.data, milestones.data),
    [nodes.data, milestones.data],
  );
  const ungroupedTitle = t(
    milestones.data?.length ? "project.withoutMilestone" : "project.tabs.nodes",
  );

  return (
    <ListScreen
      {...screen}
      query={{ ...(milestones.data ? nodes : milestones), data: sortedNodes }}
      create={
        allowedActions.includes("createNode") && {
          label: t("node.new"),
          onPress: () => router.push(`/projects/${id}/nodes/new`),
        }
      }
      listHeader={
        milestones.data && <MilestoneTimeline project={project} milestones={milestones.data} />
      }
      empty={{
        icon: ListChecks,
        title: t("project.emptyTitle"),
        message: t("project.emptyMessage"),
      }}
      renderItem={(node, index) => (
        <>
          {(index === 0 || sortedNodes?.[index - 1]?.milestoneId !== node.milestoneId) && (
            <Section title={node.milestoneTitle ?? ungroupedTitle} />
          )}
          <NodeRow node={node} hides="project" />
        </>
      )}
    />
  );
}
