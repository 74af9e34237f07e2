import { parseNodeStatus, toStatusFilter } from "./nodeListFilter";

jest.mock("expo-router", () => ({}));

describe("node list filter", () => {
  it.each([
    [{}, {}],
    [{ state: "rejected" }, { state: "rejected" }],
    [{ state: "unknown" }, {}],
    [{ open: "false" }, { state: "done" }],
    [{ open: "true", overdue: "true" }, { overdue: true }],
    [{ onTime: "true" }, { onTime: true }],
  ])("converts the route parameters %j to the filter %j", (params, expected) => {
    expect(toStatusFilter(parseNodeStatus(params))).toEqual(expected);
  });
});
