import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useApiQuery, type ArgsOf, type Query, type ReadOperationId, type ResponseOf } from "@/api";
import { NotAllowedScreen } from "./PermissionGate";
import { QueryGate } from "./ScrollScreen";

type ResourceOperationId = {
  [Id in ReadOperationId]: ArgsOf<Id> extends { id: string } ? Id : never;
}[ReadOperationId];

type ActionOf<Resource> = Resource extends { allowedActions: (infer Action)[] } ? Action : never;

type ResourceGateProps<Id extends ResourceOperationId> = {
  operationId: Id;
  /** The header's title until the resource has loaded. */
  title: string;
  /** Without it in the resource's `allowedActions`, the screen says "Not available". */
  requiredAction?: ActionOf<ResponseOf<Id>>;
  children: (resource: ResponseOf<Id>, query: Query<ResponseOf<Id>>) => ReactNode;
};

function allowsAction(resource: unknown, action: unknown): boolean {
  return (resource as { allowedActions: unknown[] }).allowedActions.includes(action);
}

/** A QueryGate for the resource that the route parameter `id` names. */
export function ResourceGate<Id extends ResourceOperationId>(props: ResourceGateProps<Id>) {
  const { operationId, title, requiredAction, children } = props;
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery(operationId, { id });
  return (
    <QueryGate query={query} title={title}>
      {(resource) =>
        requiredAction && !allowsAction(resource, requiredAction) ? (
          <NotAllowedScreen title={title} />
        ) : (
          children(resource, query)
        )
      }
    </QueryGate>
  );
}
