import { searchTimeZones } from "./timeZones";

describe("searchTimeZones", () => {
  it("ignores case and diacritics", () => {
    expect(searchTimeZones("SÃO paulo")).toEqual([
      { id: "America/Sao_Paulo", label: "Sao Paulo, America" },
    ]);
  });

  it("offers only zones that Intl accepts", () => {
    for (const { id } of searchTimeZones()) {
      expect(() => new Intl.DateTimeFormat("en", { timeZone: id })).not.toThrow();
    }
  });
});
