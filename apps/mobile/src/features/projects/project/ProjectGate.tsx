import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useApiQuery, type Project, type Query } from "@/api";
import { QueryGate } from "@/components";

type ProjectGateProps = {
  title: string;
  children: (project: Project, query: Query<Project>) => ReactNode;
};

/** A QueryGate for the project that the route's id names. */
export function ProjectGate({ title, children }: ProjectGateProps) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery("getProject", { id });
  return (
    <QueryGate query={query} title={title}>
      {(project) => children(project, query)}
    </QueryGate>
  );
}
