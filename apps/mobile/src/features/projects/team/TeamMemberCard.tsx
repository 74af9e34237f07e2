import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import type { TeamBoardGroup, TeamBoardMember } from "@/api";
import { Avatar, Chip, Row, Text, TextButton } from "@/components";
import { joinDetails } from "@/formatting";
import { DueText } from "../DueText";
import { openNodeList, type NodeScope } from "../node/nodeListFilter";
import { NodeStateChip } from "../node/NodeStateChip";
import { useProgressText } from "../useProgressText";

type TeamMemberCardProps = {
  member: TeamBoardMember;
  /** Set when the board shows one project. */
  projectId?: string;
};

/** One member's nodes, grouped by state. */
export function TeamMemberCard({ member, projectId }: TeamMemberCardProps) {
  const { t } = useTranslation("projects");
  const { user, groups, nodeCount, overdueNodeCount } = member;
  const progressText = useProgressText(member);
  const scope = { ownerId: user.id, projectId };
  return (
    <View className="px-3 pt-2">
      <View className="overflow-hidden rounded-card border border-border bg-surface">
        <Row
          leading={<Avatar user={user} />}
          title={user.displayName}
          subtitle={joinDetails(!user.active && t("teamBoard.deactivated"), progressText)}
          trailing={
            overdueNodeCount > 0 && (
              <Chip tone="danger" label={t("overdueCount", { count: overdueNodeCount })} />
            )
          }
          hasChevron={nodeCount > 0}
          onPress={nodeCount > 0 ? () => openNodeList(scope) : undefined}
        />
        {groups.map((group) => (
          <StateGroup key={group.state} group={group} scope={scope} />
        ))}
      </View>
    </View>
  );
}

function StateGroup({ group, scope }: { group: TeamBoardGroup; scope: NodeScope }) {
  const { t } = useTranslation();
  const { state, nodes, nodeCount } = group;
  return (
    <View className="flex-row items-start border-b border-separator py-1 pl-4">
      <View className="min-w-24 max-w-[50%] flex-row pr-2 pt-2">
        <NodeStateChip state={state} />
      </View>
      <View className="flex-1">
        {nodes.map((node) => (
          <Pressable
            key={node.id}
            role="button"
            onPress={() => router.push(`/nodes/${node.id}`)}
            className="min-h-11 justify-center py-1.5 pl-1 pr-4 active:bg-tint"
          >
            <Text weight="medium" numberOfLines={2}>
              {node.title}
            </Text>
            <Text variant="caption" numberOfLines={2}>
              <DueText {...node} />
              {!scope.projectId && ` · ${node.projectTitle}`}
            </Text>
          </Pressable>
        ))}
        {nodeCount > nodes.length && (
          <TextButton
            variant="caption"
            className="self-start pl-1"
            label={t("seeAllCount", { count: nodeCount })}
            onPress={() => openNodeList(scope, state)}
          />
        )}
      </View>
    </View>
  );
}
