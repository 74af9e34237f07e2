import { sortNodesByMilestone } from "./sortNodesByMilestone";

describe("sortNodesByMilestone", () => {
  it("orders unfinished milestones, then nodes without one, then finished milestones", () => {
    const milestones = [
      { id: "design", done: true },
      { id: "validation", done: false },
      { id: "launch", done: false },
    ];
    const nodes = ["design", "launch", undefined, "validation"].map((milestoneId) => ({
      milestoneId,
    }));

    const actual = sortNodesByMilestone(nodes, milestones).map(({ milestoneId }) => milestoneId);

    expect(actual).toEqual(["validation", "launch", undefined, "design"]);
  });

  it("keeps a node whose milestone has not been loaded", () => {
    const nodes = [{ milestoneId: "unknown" }, { milestoneId: undefined }];

    expect(sortNodesByMilestone(nodes, [])).toEqual([nodes[1], nodes[0]]);
  });
});
