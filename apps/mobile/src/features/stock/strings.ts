export const stockStrings = {
  noMaterials: "There are no materials yet. They are added under Do, Stock.",
} as const;
