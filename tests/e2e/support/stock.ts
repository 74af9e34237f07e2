import type { Material, MaterialInput, StockMove, StockMovePage } from "@/api/generated/endpoints";
import type { Plant } from "./plant";

export function createMaterial(
  plant: Plant,
  input: Partial<MaterialInput> = {},
): Promise<Material> {
  return plant.lead.post("/materials", { code: "MAT-0012", name: "O-ring", ...input });
}

export async function getOnHand(plant: Plant, material: Material): Promise<number> {
  return (await plant.lead.get<Material>(`/materials/${material.id}`)).onHand;
}

/** Returns the moves after the opening stock, newest first. */
export async function listLaterMoves(plant: Plant): Promise<StockMove[]> {
  const { items } = await plant.lead.get<StockMovePage>("/stock-moves");
  return items.filter((move) => move.reason !== "opening");
}
