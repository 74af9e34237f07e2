import { z } from "zod";
import { zAccount } from "@/api/AccountClient";
import type { OperationId } from "@/api/responseSchemas";

export const operationIdsByKind = {
  stockMove: "createStockMove",
  record: "createQualityRecord",
  boardValue: "createBoardValue",
  actual: "createIndicatorActual",
} as const satisfies Record<string, OperationId>;

export type EntryKind = keyof typeof operationIdsByKind;

/** Format 1 of a stored entry. A later format must still read every entry of this one. */
export const zQueueEntry = z.object({
  formatVersion: z.literal(1),
  clientId: z.string(),
  /** Entries are sent in ascending order. */
  sequenceNumber: z.number(),
  kind: z.enum(["stockMove", "record", "boardValue", "actual"]),
  /** The ID of the material, output, board or indicator. */
  targetId: z.string(),
  /** The request body, without clientId. */
  body: z.record(z.string(), z.unknown()),
  title: z.string(),
  summary: z.string(),
  account: zAccount,
  authorName: z.string(),
  capturedAt: z.string(),
  /** A suspended entry waits for its author to sign in again, or for another user to adopt it. */
  status: z.enum(["waiting", "refused", "suspended"]),
  /** True while the server may have stored the entry. It then cannot be edited or discarded. */
  isOutcomeUnknown: z.boolean(),
  /** The server's reason for a refused or suspended entry. */
  refusal: z
    .object({
      code: z.string(),
      message: z.string(),
      fields: z.record(z.string(), z.string()).optional(),
    })
    .optional(),
});

export type QueueEntry = z.infer<typeof zQueueEntry>;
