import { isAccessError, type Query } from "@/api";

/**
 * Fills an item's query from its catalogue row, so that it opens offline without having been opened
 * before. After a failed request, the row also replaces an older stored answer.
 */
export function addCatalogueFallback<Item extends { id: string }>(
  query: Query<Item>,
  catalogue: Query<Item[]>,
  id: string,
): Query<Item> {
  const row = catalogue.data?.find((item) => item.id === id);
  if (!row || (query.error && isAccessError(query.error))) return query;
  const isRowNewer = (catalogue.fetchedAt ?? 0) > (query.fetchedAt ?? 0);
  const prefersRow = !query.data || (query.error !== undefined && isRowNewer);
  return prefersRow ? { ...query, data: row, fetchedAt: catalogue.fetchedAt } : query;
}
