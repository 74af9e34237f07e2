import { usePagedList, type BomLine } from "@/api";

/** A tree descends to an item's components, or ascends to the items that use it. */
export type TreeDirection = "components" | "whereUsed";

export function useBomLevel(materialId: string, direction: TreeDirection) {
  return usePagedList(
    "listBomLines",
    direction === "components" ? { parentMaterialId: materialId } : { childMaterialId: materialId },
  );
}

/** Returns the item that a line leads to in the direction. */
export function getTreeItem(line: BomLine, direction: TreeDirection) {
  return direction === "components"
    ? {
        materialId: line.childMaterialId,
        code: line.childItemCode,
        name: line.childItemName,
        isExpandable: line.hasChildren,
      }
    : {
        materialId: line.parentMaterialId,
        code: line.parentItemCode,
        name: line.parentItemName,
        isExpandable: line.hasParents,
      };
}
