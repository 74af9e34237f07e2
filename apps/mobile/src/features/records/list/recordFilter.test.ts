import { matchesQueuedRecord } from "./recordFilter";

const entry = {
  targetId: "inspection",
  title: "Final inspection",
  body: { lot: "2701-B", materialId: "housing" },
};

describe("matchesQueuedRecord", () => {
  it.each([
    {},
    { mine: true },
    { outputId: "inspection" },
    { materialId: "housing" },
    { lot: "2701-b" },
    { query: "FINAL" },
    { query: "2701" },
  ])("matches the filter %j", (filter) => {
    expect(matchesQueuedRecord(filter, entry)).toBe(true);
  });

  it.each([
    { outputId: "leak test" },
    { materialId: "shaft" },
    { lot: "2701" },
    { query: "leak" },
    { verdict: "out_of_spec" as const },
    { awaitingReview: true },
    { to: "2026-12-31" },
  ])("does not match the filter %j", (filter) => {
    expect(matchesQueuedRecord(filter, entry)).toBe(false);
  });
});
