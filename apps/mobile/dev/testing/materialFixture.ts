import type { MaterialChange, MaterialChangePage } from "@/api";
import { createId } from "./builders";

export function buildMaterial(overrides: Partial<MaterialChange> = {}): MaterialChange {
  return {
    id: createId(),
    code: "MAT-0012",
    name: "O-ring",
    unit: "pcs",
    barcodes: [],
    archived: false,
    onHand: 3,
    ...overrides,
  };
}

/** A last page, with a cursor of its own. */
export function buildChangePage(
  items: MaterialChange[],
  overrides: Partial<MaterialChangePage> = {},
): MaterialChangePage {
  return { items, nextCursor: createId(), hasMore: false, isReset: false, ...overrides };
}
