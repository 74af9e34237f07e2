import { randomUUID } from "node:crypto";
import type { Me, OperationId, UserSummary } from "@/api";
import { InMemoryServer } from "../server/InMemoryServer";

export { randomUUID as createId };

export const orgId = randomUUID();

/** Any valid time, for fixture fields that a test does not look at. */
export const anyTime = "2027-01-12T08:00:00Z";

export function createInMemoryServer(): InMemoryServer {
  return new InMemoryServer();
}

/** A member of Machining. allowedActions holds the operations that the test's screen asks about. */
export function buildUser(overrides: Partial<Me> & { allowedActions?: OperationId[] } = {}): Me {
  return {
    id: randomUUID(),
    email: "jonas@example.com",
    displayName: "Jonas Okafor",
    active: true,
    orgId,
    role: "member",
    departmentId: randomUUID(),
    departmentName: "Machining",
    organisation: {
      id: orgId,
      name: "Test plant",
      supportContact: "",
      timeZone: "UTC",
      version: 1,
      createdAt: anyTime,
    },
    hasPlantWideAccess: false,
    allowedActions: [],
    ...overrides,
  };
}

export function buildUserSummary(overrides: Partial<UserSummary> = {}): UserSummary {
  return { id: randomUUID(), displayName: "Lena Tran", active: true, ...overrides };
}
