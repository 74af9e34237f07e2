import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useApiQuery, type Change, type Query } from "@/api";
import { QueryGate } from "@/components";

type ChangeGateProps = {
  title: string;
  children: (change: Change, query: Query<Change>) => ReactNode;
};

/** Loads the change that the route names. */
export function ChangeGate({ title, children }: ChangeGateProps) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery("getChange", { id });
  return (
    <QueryGate query={query} title={title}>
      {(change) => children(change, query)}
    </QueryGate>
  );
}
