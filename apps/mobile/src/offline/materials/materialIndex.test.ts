import { buildMaterial } from "@dev/testing/materialFixture";
import { findMaterialByScan, searchMaterials } from "./materialIndex";

describe("findMaterialByScan", () => {
  it.each([
    "036000291452",
    "0036000291452",
    "]C10100036000291452",
    "https://example.com/01/00036000291452",
  ])("finds the stored barcode 036000291452 when it is read as %s", (scan) => {
    const material = buildMaterial({ barcodes: ["036000291452"] });

    expect(findMaterialByScan([material], scan)).toBe(material);
  });

  it("keeps the codes 0012 and 12 distinct", () => {
    const materials = [buildMaterial({ code: "0012" }), buildMaterial({ code: "12" })];

    expect(["0012", "12", "012"].map((scan) => findMaterialByScan(materials, scan)?.code)).toEqual([
      "0012",
      "12",
      undefined,
    ]);
  });

  it.each([" mat-0012 ", "]Q1MAT-0012"])(
    "finds the code MAT-0012 when it is read as %j",
    (scan) => {
      const material = buildMaterial({ code: "MAT-0012" });

      expect(findMaterialByScan([material], scan)).toBe(material);
    },
  );

  it("finds a code that is a GTIN when it is read with a leading zero", () => {
    const material = buildMaterial({ code: "036000291452" });

    expect(findMaterialByScan([material], "0036000291452")).toBe(material);
  });

  it("prefers a material's code to another material's barcode", () => {
    const materials = [
      buildMaterial({ code: "A-1" }),
      buildMaterial({ code: "B-2", barcodes: ["A-1"] }),
    ];

    expect(findMaterialByScan(materials, "A-1")?.code).toBe("A-1");
  });
});

describe("searchMaterials", () => {
  const materials = [
    buildMaterial({ code: "M8-30", name: "Hex bolt", location: "Rack A" }),
    buildMaterial({
      code: "A-7",
      name: "Washer M8",
      location: "Rack B",
      barcodes: ["036000291452"],
    }),
    buildMaterial({ code: "M8-10", name: "Old bolt", archived: true }),
  ];

  it.each([
    { behaviour: "lists the active materials by code", text: "", expectedCodes: ["A-7", "M8-30"] },
    { behaviour: "puts a code prefix before a name", text: "m8", expectedCodes: ["M8-30", "A-7"] },
    { behaviour: "needs every word, in any order", text: "rack bolt", expectedCodes: ["M8-30"] },
    { behaviour: "finds a whole barcode", text: "0036000291452", expectedCodes: ["A-7"] },
    { behaviour: "omits an archived exact match", text: "M8-10", expectedCodes: [] },
  ])("$behaviour", ({ text, expectedCodes }) => {
    expect(searchMaterials(materials, text).map((material) => material.code)).toEqual(
      expectedCodes,
    );
  });
});
