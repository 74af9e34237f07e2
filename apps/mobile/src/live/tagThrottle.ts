const maxJitterMs = 500;
const minFlushIntervalMs = 2000;

/** Collects tags and flushes them together. Jitter keeps a plant's phones from refetching at once. */
export function createTagThrottle(flush: (tags: string[]) => void) {
  const pendingTags = new Set<string>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let earliestFlushAt = 0;

  function flushPendingTags() {
    timer = undefined;
    earliestFlushAt = Date.now() + minFlushIntervalMs;
    flush([...pendingTags]);
    pendingTags.clear();
  }

  return {
    add: (tags: readonly string[]) => {
      tags.forEach((tag) => pendingTags.add(tag));
      if (pendingTags.size === 0) return;
      const delayMs = Math.max(earliestFlushAt - Date.now(), 0) + Math.random() * maxJitterMs;
      timer ??= setTimeout(flushPendingTags, delayMs);
    },
    cancel: () => clearTimeout(timer),
  };
}
