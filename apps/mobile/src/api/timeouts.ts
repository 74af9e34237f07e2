export const requestTimeoutMs = 15_000;

/** The operations that may outlast the default timeout on a large plant. */
export const operationTimeoutsMs: Record<string, number | undefined> = { createMrpRun: 120_000 };
