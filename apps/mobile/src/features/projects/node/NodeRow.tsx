import { router } from "expo-router";
import type { Node } from "@/api";
import { Avatar, Row } from "@/components";
import { DueText } from "../DueText";
import { OwnerText } from "../OwnerText";
import { NodeStateChip } from "./NodeStateChip";

type NodeRowProps = {
  node: Node;
  /** What every row of the list has in common. */
  hides?: "project" | "owner";
};

export function NodeRow({ node, hides }: NodeRowProps) {
  const showsOwner = hides !== "owner";
  return (
    <Row
      leading={showsOwner && <Avatar user={{ ...node.owner, active: !node.unassigned }} />}
      title={node.title}
      subtitle={
        <>
          {showsOwner && (
            <>
              <OwnerText {...node} />
              {" · "}
            </>
          )}
          <DueText {...node} />
          {hides !== "project" && `${showsOwner ? "\n" : " · "}${node.projectTitle}`}
        </>
      }
      trailing={<NodeStateChip state={node.state} />}
      onPress={() => router.push(`/nodes/${node.id}`)}
    />
  );
}
