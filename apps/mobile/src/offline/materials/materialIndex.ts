import { weakMapMemoize } from "@reduxjs/toolkit";
import type { MaterialChange } from "@/api/generated/endpoints";
import { buildLookupKey, findGtin, removeSymbologyIdentifier } from "./gs1";

export type CatalogueMaterial = MaterialChange;

// Each index is built on first use and lasts as long as its array, which stock moves do not replace.

export const indexById = weakMapMemoize(
  (materials: CatalogueMaterial[]) => new Map(materials.map((material) => [material.id, material])),
);

const indexByScanKey = weakMapMemoize((materials: CatalogueMaterial[]) => {
  const byCode = new Map<string, CatalogueMaterial>();
  const byBarcode = new Map<string, CatalogueMaterial>();
  for (const material of materials) {
    byCode.set(material.code.toLowerCase(), material);
    // A code that is a GTIN is read with or without leading zeros, depending on the phone.
    const codeGtin = findGtin(material.code);
    if (codeGtin && !byBarcode.has(codeGtin)) byBarcode.set(codeGtin, material);
    for (const barcode of material.barcodes) byBarcode.set(buildLookupKey(barcode), material);
  }
  return { byCode, byBarcode };
});

const listSearchRows = weakMapMemoize((materials: CatalogueMaterial[]) =>
  materials
    .map((material) => {
      const code = material.code.toLowerCase();
      const text = `${code}\n${material.name}\n${material.location ?? ""}`.toLowerCase();
      return { material, code, text };
    })
    .sort((a, b) => (a.code < b.code ? -1 : 1)),
);

/** Finds the material with the scanned code or supplier barcode, in constant time. */
export function findMaterialByScan(
  materials: CatalogueMaterial[],
  scan: string,
): CatalogueMaterial | undefined {
  const { byCode, byBarcode } = indexByScanKey(materials);
  const findByText = (text: string) =>
    byCode.get(text.toLowerCase()) ?? byBarcode.get(buildLookupKey(text));
  return findByText(scan.trim()) ?? findByText(removeSymbologyIdentifier(scan.trim()));
}

/**
 * Returns the materials whose code, name or location holds every word of searchText, ordered by
 * code. A whole code or barcode comes first, then the codes that start with searchText.
 */
export function searchMaterials(
  materials: CatalogueMaterial[],
  searchText: string,
  isArchived = false,
): CatalogueMaterial[] {
  const phrase = searchText.trim().toLowerCase();
  const words = phrase.split(/\s+/);
  const exactMatch = phrase ? findMaterialByScan(materials, searchText) : undefined;
  const leadingMatches = exactMatch?.archived === isArchived ? [exactMatch] : [];
  const otherMatches: CatalogueMaterial[] = [];
  for (const { material, code, text } of listSearchRows(materials)) {
    if (material.archived !== isArchived || material === exactMatch) continue;
    if (code.startsWith(phrase)) leadingMatches.push(material);
    else if (words.every((word) => text.includes(word))) otherMatches.push(material);
  }
  return leadingMatches.concat(otherMatches);
}
