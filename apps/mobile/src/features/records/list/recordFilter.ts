import { z } from "zod";
import { zQualityRecordVerdict, zShortText } from "@/api";
import type { QueueEntry } from "@/offline";

function ignoreInvalid<Schema extends z.ZodType>(schema: Schema) {
  return schema.optional().catch(undefined);
}

const zFlag = z.literal("true").transform(() => true);

/** Reads the list's filter from its route parameters, which a link may have malformed. */
export const zRecordFilter = z.object({
  outputId: ignoreInvalid(z.uuid()),
  materialId: ignoreInvalid(z.uuid()),
  departmentId: ignoreInvalid(z.uuid()),
  lot: ignoreInvalid(zShortText.min(1)),
  from: ignoreInvalid(z.iso.date()),
  to: ignoreInvalid(z.iso.date()),
  verdict: ignoreInvalid(zQualityRecordVerdict),
  awaitingReview: ignoreInvalid(zFlag),
  mine: ignoreInvalid(zFlag),
});

export type RecordFilter = z.infer<typeof zRecordFilter>;

/** Names every parameter, because router.setParams keeps the ones that it is not given. */
export function toRouteParams(filter: RecordFilter): Record<string, string | undefined> {
  return Object.fromEntries(
    zRecordFilter
      .keyof()
      .options.map((name) => [name, filter[name] ? String(filter[name]) : undefined]),
  );
}

export function countConditions(filter: RecordFilter): number {
  return Object.values(filter).filter(Boolean).length;
}

/** Only the server evaluates dates, verdicts and departments, so those conditions never match. */
export function matchesQueuedRecord(
  filter: RecordFilter & { query?: string },
  { targetId, title, body }: Pick<QueueEntry, "targetId" | "title" | "body">,
): boolean {
  const { outputId, materialId, lot, query, from, to, verdict, awaitingReview, departmentId } =
    filter;
  if (countConditions({ from, to, verdict, awaitingReview, departmentId }) > 0) return false;
  const queuedLot = typeof body.lot === "string" ? body.lot.toLowerCase() : "";
  return (
    (!outputId || outputId === targetId) &&
    (!materialId || materialId === body.materialId) &&
    (!lot || lot.toLowerCase() === queuedLot) &&
    (!query || [queuedLot, title.toLowerCase()].some((text) => text.includes(query.toLowerCase())))
  );
}
