import { nodeDataSchema } from "./nodeDataSchema";

function listIssuePaths(fields: { name: string; value: string }[]) {
  return nodeDataSchema.safeParse({ fields }).error?.issues.map(({ path }) => path.join("."));
}

describe("nodeDataSchema", () => {
  it("keeps the typed order and omits blank rows", () => {
    const fields = [
      { name: " Gauge ", value: "04" },
      { name: "", value: " " },
      { name: "1", value: "" },
    ];

    expect(nodeDataSchema.parse({ fields })).toEqual({
      data: { Gauge: "04", 1: "" },
      dataKeys: ["Gauge", "1"],
    });
  });

  it("rejects a value without a name", () => {
    expect(listIssuePaths([{ name: " ", value: "8.4" }])).toEqual(["fields.0.name"]);
  });

  it("rejects the second use of a name", () => {
    const fields = [
      { name: "Gauge", value: "04" },
      { name: "Gauge ", value: "05" },
    ];

    expect(listIssuePaths(fields)).toEqual(["fields.1.name"]);
  });
});
