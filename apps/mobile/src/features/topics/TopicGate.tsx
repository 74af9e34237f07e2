import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useApiQuery, type Topic, type Query } from "@/api";
import { QueryGate } from "@/components";

type TopicGateProps = {
  title: string;
  children: (topic: Topic, query: Query<Topic>) => ReactNode;
};

/** Loads the topic that the route names. */
export function TopicGate({ title, children }: TopicGateProps) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery("getTopic", { id });
  return (
    <QueryGate query={query} title={title}>
      {(topic) => children(topic, query)}
    </QueryGate>
  );
}
