import type { Page } from "@playwright/test";
import type {
  Material,
  MaterialInput,
  Session,
  StockMove,
  StockMovePage,
} from "@/api/generated/endpoints";
import { findField, pressButton } from "./phone";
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

/** Imports materials with the codes P-0, P-1 and so on. */
export async function importMaterials(serverUrl: string, plant: Plant, materialCount: number) {
  const { email, password } = plant.lead;
  const { accessToken } = await plant.lead.post<Session>("/auth/login", { email, password });
  const rows = Array.from({ length: materialCount }, (_, index) => `P-${index},Part ${index}`);
  const body = new FormData();
  body.set("file", new Blob([["code,name", ...rows].join("\n")]), "materials.csv");
  const response = await fetch(`${serverUrl}/imports/materials`, {
    method: "POST",
    headers: { Authorization: `Bearer ${accessToken}` },
    body,
  });
  if (!response.ok)
    throw new Error(`The import returned ${response.status}: ${await response.text()}`);
}

/** Books a move from the material's detail screen. */
export async function bookStock(page: Page, direction: "In" | "Out", quantity: number) {
  await pressButton(page, "Book stock");
  await page.getByRole("radio", { name: direction }).click();
  await findField(page, "Quantity").fill(String(quantity));
  await pressButton(page, `Book ${quantity} ${direction.toLowerCase()}`);
}
