import { z } from "zod";
import type { operations } from "./generated/operations";
import * as generatedSchemas from "./generated/zod.gen";

export type OperationId = keyof typeof operations;

const schemasByName: Record<string, z.ZodType | undefined> = generatedSchemas;

export function findResponseSchema(operationId: string): z.ZodType | undefined {
  return schemasByName[`z${operationId.charAt(0).toUpperCase()}${operationId.slice(1)}Response`];
}

/** Validates a response body against the contract. This is the only place that does. */
export function parseResponse(operationId: string, body: unknown) {
  const schema = findResponseSchema(operationId);
  if (!schema) throw new Error(`The contract has no response schema for ${operationId}`);
  return schema instanceof z.ZodVoid ? z.null().safeParse(null) : schema.safeParse(body);
}
