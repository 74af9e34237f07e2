import { router } from "expo-router";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import Pencil from "lucide-react-native/icons/pencil";
import UserX from "lucide-react-native/icons/user-x";
import { useTranslation } from "react-i18next";
import { useDeleteNodeMutation, type Node, type NodeState, type Query } from "@/api";
import {
  Banner,
  Callout,
  ResourceGate,
  ScrollScreen,
  useDeleteAction,
  WorkflowSteps,
  YourTurnChip,
} from "@/components";
import { Attachments } from "@/features/files";
import { History } from "@/features/history";
import { useIsAllowed } from "@/session";
import { NodeDataSection } from "./NodeDataSection";
import { NodeSummary } from "./NodeSummary";
import { useNodeActionBar } from "./useNodeActionBar";

export function NodeScreen() {
  const { t } = useTranslation("projects");
  return (
    <ResourceGate operationId="getNode" title={t("node.title")}>
      {(node, query) => <NodeDetail node={node} query={query} />}
    </ResourceGate>
  );
}

function NodeDetail({ node, query }: { node: Node; query: Query<Node> }) {
  const { t } = useTranslation("projects");
  const { id, title, state, isYourTurn, allowedActions } = node;
  const actionBar = useNodeActionBar(node, query);
  const canStartTopic = useIsAllowed("createTopic");
  const [deleteNode] = useDeleteNodeMutation();
  const reviewStep = state === "rejected" ? "rejected" : "submitted";
  const steps: NodeState[] = ["todo", "in_progress", reviewStep, "done"];

  const deleteAction = useDeleteAction({
    label: t("node.delete"),
    question: t("node.deleteQuestion", { title }),
    message: t("node.deleteMessage"),
    successMessage: t("node.deleted"),
    deleteResource: () => deleteNode({ id }).unwrap(),
  });

  return (
    <ScrollScreen
      title={title}
      subtitle={node.projectTitle}
      query={query}
      actions={isYourTurn && <YourTurnChip />}
      headerContent={
        <WorkflowSteps
          steps={steps.map((value) => ({ value, label: t(`states.${value}`) }))}
          current={state}
          waitingFor={!isYourTurn && node.waitingFor?.displayName}
        />
      }
      menu={[
        allowedActions.includes("edit") && {
          label: t("node.edit"),
          icon: Pencil,
          onPress: () => router.push(`/nodes/${id}/edit`),
        },
        actionBar.menuAction,
        allowedActions.includes("delete") && deleteAction,
      ]}
      toolbar={
        node.needsProjectOwner && (
          <Banner
            icon={UserX}
            text={t("node.needsProjectOwner")}
            action={{
              label: t("node.openProject"),
              onPress: () => router.push(`/projects/${node.projectId}`),
            }}
          />
        )
      }
      footer={actionBar.footer}
    >
      <NodeSummary node={node} />
      <NodeDataSection node={node} />
      <Attachments parentType="node" parentId={id} />
      <History refType="node" refId={id} />
      {canStartTopic && (
        <Callout
          className="mt-3"
          icon={Lightbulb}
          label={t("node.startTopic")}
          onPress={() => router.push(`/topics/new?sourceType=node&sourceId=${id}`)}
        />
      )}
      {actionBar.sheets}
    </ScrollScreen>
  );
}
