import { router } from "expo-router";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import UserX from "lucide-react-native/icons/user-x";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useUpdateProjectMutation, type Project, type Query } from "@/api";
import {
  Banner,
  Pills,
  ProgressBar,
  ResourceGate,
  ScrollScreen,
  Text,
  type ScreenProps,
} from "@/components";
import { useReassignment } from "@/features/directory";
import { History } from "@/features/history";
import { ProjectOutputs } from "@/features/outputs";
import { joinDetails, useDates } from "@/formatting";
import { useProgressText } from "../useProgressText";
import { DeleteProjectSheet } from "./DeleteProjectSheet";
import { projectOwnerFilter } from "./ProjectFields";
import { ProjectNodesTab } from "./ProjectNodesTab";
import { ProjectTeamTab } from "./ProjectTeamTab";

const tabs = ["nodes", "outputs", "team", "history"] as const;

export function ProjectScreen() {
  const { t } = useTranslation("projects");
  return (
    <ResourceGate operationId="getProject" title={t("project.title")}>
      {(project, query) => <ProjectDetail project={project} query={query} />}
    </ResourceGate>
  );
}

function ProjectDetail({ project, query }: { project: Project; query: Query<Project> }) {
  const { t } = useTranslation(["projects", "common"]);
  const dates = useDates();
  const { id, version, allowedActions, outputCount } = project;
  const [tab, setTab] = useState<(typeof tabs)[number]>("nodes");
  const [isDeleting, setIsDeleting] = useState(false);
  const [updateProject] = useUpdateProjectMutation();
  const reassignment = useReassignment(
    (ownerId) => updateProject({ id, projectPatch: { ownerId, version } }).unwrap(),
    { filter: projectOwnerFilter },
  );

  const tabOptions = tabs.map((value) => ({
    value,
    label:
      value === "outputs" && outputCount > 0
        ? t("project.outputsWithCount", { count: outputCount })
        : t(`project.tabs.${value}`),
  }));

  const screen: ScreenProps = {
    title: project.title,
    subtitle: joinDetails(
      t("projectNumber", { number: project.number }),
      t("common:dates.due", { date: dates.formatLongDate(project.dueDate) }),
    ),
    headerContent: <ProjectProgress project={project} />,
    menu: [
      allowedActions.includes("edit") && {
        label: t("project.edit"),
        icon: Pencil,
        onPress: () => router.push(`/projects/${id}/edit`),
      },
      allowedActions.includes("delete") && {
        label: t("project.delete"),
        icon: Trash,
        isDestructive: true,
        onPress: () => setIsDeleting(true),
      },
    ],
    toolbar: (
      <>
        {project.unassigned && (
          <Banner
            icon={UserX}
            text={t("project.unassigned")}
            action={allowedActions.includes("reassign") && reassignment.action}
          />
        )}
        <Pills options={tabOptions} value={tab} onChange={setTab} />
      </>
    ),
  };

  return (
    <>
      {tab === "nodes" && <ProjectNodesTab project={project} screen={screen} />}
      {tab === "team" && <ProjectTeamTab project={project} screen={screen} />}
      {tab === "outputs" && (
        <ScrollScreen {...screen} query={query}>
          <ProjectOutputs projectId={id} canAdd={allowedActions.includes("createOutput")} />
        </ScrollScreen>
      )}
      {tab === "history" && (
        <ScrollScreen {...screen} query={query}>
          <History refType="project" refId={id} isInitiallyExpanded />
        </ScrollScreen>
      )}
      {reassignment.sheet}
      {isDeleting && <DeleteProjectSheet project={project} onClose={() => setIsDeleting(false)} />}
    </>
  );
}

function ProjectProgress({ project }: { project: Project }) {
  const { t } = useTranslation("projects");
  const progressText = useProgressText(project);
  return (
    <View className="gap-1.5">
      <View className="flex-row items-center gap-3">
        <Text variant="caption" color="tint-border" className="flex-1">
          {progressText}
        </Text>
        <Text weight="bold" color="surface">
          {project.percentComplete}%
        </Text>
      </View>
      <ProgressBar isOnHeader label={t("progressLabel")} percent={project.percentComplete} />
    </View>
  );
}
