import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useApiQuery, type Node, type Query } from "@/api";
import { QueryGate } from "@/components";

type NodeGateProps = { title: string; children: (node: Node, query: Query<Node>) => ReactNode };

/** A QueryGate for the node that the route's id names. */
export function NodeGate({ title, children }: NodeGateProps) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery("getNode", { id });
  return (
    <QueryGate query={query} title={title}>
      {(node) => children(node, query)}
    </QueryGate>
  );
}
