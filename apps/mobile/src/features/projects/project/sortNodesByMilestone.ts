import type { Milestone, Node } from "@/api";

type GroupableNode = Pick<Node, "milestoneId">;
type GroupMilestone = Pick<Milestone, "id" | "done">;

/**
 * Orders nodes so that open work comes first: unfinished milestones, then nodes without a
 * milestone, then finished milestones. Both inputs are in due date order, which the sort keeps.
 */
export function sortNodesByMilestone<Item extends GroupableNode>(
  nodes: Item[],
  milestones: GroupMilestone[],
): Item[] {
  const listIds = (isDone: boolean) =>
    milestones.filter(({ done }) => done === isDone).map(({ id }) => id);
  const orderedIds = [...listIds(false), undefined, ...listIds(true)];
  const indexById = new Map(orderedIds.map((id, index) => [id, index]));
  const getGroupIndex = ({ milestoneId }: Item) => indexById.get(milestoneId) ?? orderedIds.length;
  return [...nodes].sort((left, right) => getGroupIndex(left) - getGroupIndex(right));
}
