import { formatFileSize } from "./fileDisplay";
import { sanitiseFileName, toUploadName } from "./fileNames";

it.each([
  ["検査 отчёт.pdf", "検査 отчёт.pdf"],
  ["../../notes.txt", "_.._notes.txt"],
  ['a\\b:"c"#1%.csv', "a_b__c__1_.csv"],
  ["..", "file"],
  ["report\u202efdp.exe", "report_fdp.exe"],
  [`${"検".repeat(196)}.pdf`, `${"検".repeat(60)}.pdf`],
])("saves %s as %s", (name, expected) => {
  expect(sanitiseFileName(name)).toBe(expected);
});

it("shortens an upload's name to 200 characters and keeps its extension", () => {
  expect(toUploadName(`${"a".repeat(250)}.pdf`)).toBe(`${"a".repeat(196)}.pdf`);
});

it.each([
  [0, "0 B"],
  [49_152, "48 KB"],
  [1_258_291, "1.2 MB"],
  [20 * 1024 * 1024, "20 MB"],
])("formats %d bytes as %s", (sizeBytes, expected) => {
  expect(formatFileSize(sizeBytes)).toBe(expected);
});
