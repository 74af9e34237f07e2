export { skipToken } from "@reduxjs/toolkit/query";
export * from "./apiError";
export * from "./generated/endpoints";
export * from "./generated/zod.gen";
export type * from "./operationTypes";
export * from "./queryHooks";
export type { OperationId } from "./responseSchemas";
