import type { PushGateway } from "@/services/types";

/** A gateway that reports push as available and delivers a message when deliverMessage is called. */
export function createFakePushGateway(): PushGateway & { deliverMessage: () => void } {
  const handlers = new Set<() => void>();
  return {
    register: () => Promise.resolve(true),
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    deliverMessage: () => handlers.forEach((handler) => handler()),
  };
}
