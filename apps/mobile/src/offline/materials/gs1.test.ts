import fixture from "../../../../../tests/fixtures/gs1.json";
import { buildLookupKey, findGtin } from "./gs1";

it.each(fixture.cases)("finds the listed GTIN in $id", ({ input, expected }) => {
  expect(findGtin(input) ?? null).toBe(expected.gtin14);
});

it("compares a barcode without a GTIN by its trimmed lower-case text", () => {
  expect(buildLookupKey(" SEAL-4471 ")).toBe("seal-4471");
});
