import { groupIssuesByRow, toFormParts } from "./importOptions";

it("sends header row 0 and column index 0, and omits what is undefined", () => {
  const mapping = { code: 0, unit: undefined };

  expect(toFormParts({ headerRow: 0, sheet: undefined, mapping, excludedRows: [19, 47] })).toEqual({
    headerRow: "0",
    mapping: '{"code":0}',
    excludedRows: "19,47",
  });
});

it("groups the issues of one row", () => {
  const issues = [{ message: "a" }, { row: 2, message: "b" }, { row: 2, message: "c" }];

  expect(groupIssuesByRow(issues)).toEqual([
    [undefined, [issues[0]]],
    [2, [issues[1], issues[2]]],
  ]);
});
