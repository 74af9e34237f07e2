import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useApiQuery, type ArgsOf, type Query, type ReadOperationId, type ResponseOf } from "@/api";
import { QueryGate } from "./ScrollScreen";

type ResourceOperationId = {
  [Id in ReadOperationId]: ArgsOf<Id> extends { id: string } ? Id : never;
}[ReadOperationId];

type ResourceGateProps<Id extends ResourceOperationId> = {
  operationId: Id;
  /** The header's title until the resource has loaded. */
  title: string;
  children: (resource: ResponseOf<Id>, query: Query<ResponseOf<Id>>) => ReactNode;
};

/** A QueryGate for the resource that the route parameter `id` names. */
export function ResourceGate<Id extends ResourceOperationId>(props: ResourceGateProps<Id>) {
  const { operationId, title, children } = props;
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery(operationId, { id });
  return (
    <QueryGate query={query} title={title}>
      {(resource) => children(resource, query)}
    </QueryGate>
  );
}
