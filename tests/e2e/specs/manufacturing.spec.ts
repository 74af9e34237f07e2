import { randomUUID } from "node:crypto";
import type { Material } from "@/api/generated/endpoints";
import { getPeriodKey } from "@/formatting/periods";
import { expect, test } from "../support/fixtures";
import {
  findButton,
  findField,
  findText,
  pickOption,
  pressButton,
  pressMenuAction,
  pressTab,
} from "../support/phone";
import { getDate, type ApiUser } from "../support/plant";

/** A bracket, a clamp with 125 on hand, and a handle. */
async function createMaterials(lead: ApiUser) {
  return {
    bracket: await lead.post<Material>("/materials", { code: "A", name: "Bracket" }),
    clamp: await lead.post<Material>("/materials", { code: "B", name: "Clamp", openingStock: 125 }),
    handle: await lead.post<Material>("/materials", { code: "C", name: "Handle" }),
  };
}

async function createBom(lead: ApiUser) {
  const materials = await createMaterials(lead);
  await lead.post("/bom-lines", { parentItemCode: "A", childItemCode: "B", qtyPer: 4 });
  await lead.post("/bom-lines", { parentItemCode: "B", childItemCode: "C", qtyPer: 1 });
  return materials;
}

/** Schedules 50 brackets this week, which leaves 75 clamps short. */
async function createShortage(lead: ApiUser) {
  const materials = await createMaterials(lead);
  await lead.post("/bom-lines", { parentItemCode: "A", childItemCode: "B", qtyPer: 4 });
  await createPlanLine(lead, { type: "mps", itemCode: "A", quantity: 50 });
  return materials;
}

/** The period defaults to the current week. */
function createPlanLine(
  lead: ApiUser,
  line: { type: string; itemCode: string; quantity: number; periodKey?: string },
) {
  const periodKey = getPeriodKey("week", getDate(0));
  return lead.post<{ id: string }>("/plan-lines", { periodKey, ...line });
}

test("a lead starts a bill of materials", async ({ plant, openPhone }) => {
  await createMaterials(plant.lead);
  const page = await openPhone(plant.lead, "/manufacturing");

  await pressButton(page, /^Bills of materials/);
  await pressButton(page, "New bill of materials");
  await pickOption(page, "Product or assembly", "Bracket");
  await pickOption(page, "Component", "Clamp");
  await findField(page, "Quantity per").fill("4");
  await pressButton(page, "Add component");

  await expect(findButton(page, /^Clamp.*4 pcs/)).toBeVisible();
});

test("Add another keeps the product for the next component", async ({ plant, openPhone }) => {
  await createMaterials(plant.lead);
  const page = await openPhone(plant.lead, "/boms");
  await pressButton(page, "New bill of materials");
  await pickOption(page, "Product or assembly", "Bracket");
  await pickOption(page, "Component", "Clamp");

  await pressButton(page, "Add another");
  await expect(findButton(page, "Component: Choose")).toBeVisible();
  await pickOption(page, "Component", "Handle");
  await pressButton(page, "Add component");

  await expect(findButton(page, /^Clamp.*1 pcs/)).toBeVisible();
  await expect(findButton(page, /^Handle.*1 pcs/)).toBeVisible();
});

test("Add another keeps the item and moves to the next week", async ({ plant, openPhone }) => {
  await createMaterials(plant.lead);
  const page = await openPhone(plant.lead, "/plans/mps");
  await pressButton(page, "New MPS line");
  await pickOption(page, "Item", "Bracket");
  await findField(page, "Quantity").fill("50");

  await pressButton(page, "Add another");
  await expect(findField(page, "Quantity")).toHaveValue("");
  await findField(page, "Quantity").fill("60");
  await pressButton(page, "Add to plan");

  await expect(findButton(page, /^Bracket.*50 pcs/)).toBeVisible();
  await expect(findButton(page, /^Bracket.*60 pcs/)).toBeVisible();
});

test("Manufacturing opens the materials", async ({ plant, openPhone }) => {
  const page = await openPhone(plant.lead, "/manufacturing");

  await pressButton(page, /^Materials/);

  await expect(findText(page, "No materials yet")).toBeVisible();
});

test("a lead adds an MPS line", async ({ plant, openPhone }) => {
  await createMaterials(plant.lead);
  const page = await openPhone(plant.lead, "/plans/mps");

  await pressButton(page, "New MPS line");
  await pickOption(page, "Item", "Bracket");
  await findField(page, "Quantity").fill("50");
  await pressButton(page, "Add to plan");

  await expect(findButton(page, /^Bracket.*50 pcs/)).toBeVisible();
});

test("an MRP run shows a shortage and its cause", async ({ plant, openPhone }) => {
  await createShortage(plant.lead);
  const page = await openPhone(plant.lead, "/mrp");

  await pressButton(page, "Run MRP");
  await pressButton(page, /^Clamp.*75 pcs/);

  await expect(page.getByRole("group", { name: /Gross need 200.*Net need 75/ })).toBeVisible();
  await expect(findText(page, /^50 in week \d+ × 4 each$/)).toBeVisible();
});

test("a firm order covers a shortage, and is offered only once", async ({ plant, openPhone }) => {
  const { clamp } = await createShortage(plant.lead);
  await plant.lead.post("/mrp-runs");
  const page = await openPhone(plant.lead, `/mrp/${clamp.id}`);

  await pressButton(page, "Enter as a firm order");
  await expect(findField(page, "Quantity")).toHaveValue("75");
  await pressButton(page, "Add to plan");

  await expect(findButton(page, "Recompute")).toBeVisible();
  await expect(findButton(page, /firm order$/)).toHaveCount(0);
  await pressButton(page, "Recompute");
  await expect(page.getByRole("group", { name: /Firm orders 75.*Net need 0/ })).toBeVisible();
});

test("a shortage in a week that has a firm order raises that order", async ({
  plant,
  openPhone,
}) => {
  const { clamp } = await createShortage(plant.lead);
  await createPlanLine(plant.lead, { type: "mrp", itemCode: "B", quantity: 30 });
  await plant.lead.post("/mrp-runs");
  const page = await openPhone(plant.lead, `/mrp/${clamp.id}`);

  await pressButton(page, "Add to that week's firm order");
  await pressButton(page, "Save changes");
  await pressButton(page, "Recompute");

  await expect(page.getByRole("group", { name: /Firm orders 75.*Net need 0/ })).toBeVisible();
});

test("a firm order is still offered after another item's stock has moved", async ({
  plant,
  openPhone,
}) => {
  const { bracket, clamp } = await createShortage(plant.lead);
  await plant.lead.post("/mrp-runs");
  await plant.member.post("/stock-moves", {
    clientId: randomUUID(),
    materialId: bracket.id,
    direction: "in",
    quantity: 1,
  });

  const page = await openPhone(plant.lead, `/mrp/${clamp.id}`);

  await expect(findText(page, /^Stock changed since this run/)).toBeVisible();
  await expect(findButton(page, "Enter as a firm order")).toBeVisible();
});

test("an earlier run keeps its shortage", async ({ plant, openPhone }) => {
  await createShortage(plant.lead);
  await plant.lead.post("/mrp-runs");
  await createPlanLine(plant.lead, { type: "mrp", itemCode: "B", quantity: 75 });
  await plant.lead.post("/mrp-runs");
  const page = await openPhone(plant.lead, "/mrp");
  await expect(findText(page, "No shortages")).toBeVisible();

  await pressMenuAction(page, "Earlier runs");
  await page.getByRole("radio", { name: "Run 1" }).click();

  await expect(findButton(page, /^Clamp.*75 pcs/)).toBeVisible();
  await pressButton(page, "Show latest");
  await expect(findText(page, "No shortages")).toBeVisible();
});

test("a component that closes a cycle is refused with its path", async ({ plant, openPhone }) => {
  const { handle } = await createBom(plant.lead);
  const page = await openPhone(plant.lead, `/boms/${handle.id}`);

  await pressButton(page, "Add component");
  await pickOption(page, "Component", "Bracket");
  await pressButton(page, "Add component");

  await expect(findText(page, "An item cannot contain itself: C → A → B → C.")).toBeVisible();
});

test("a nested component's quantity is changed in the tree", async ({ plant, openPhone }) => {
  const { bracket } = await createBom(plant.lead);
  const page = await openPhone(plant.lead, `/boms/${bracket.id}`);
  await pressButton(page, /^Clamp/);

  await pressButton(page, "Actions for Handle");
  await pressButton(page, "Change quantity");
  await findField(page, "Quantity per").fill("2,5");
  await pressButton(page, "Save changes");
  await expect(findButton(page, /^Handle.*2\.5 pcs/)).toBeVisible();
});

test("a nested component is removed from the tree", async ({ plant, openPhone }) => {
  const { bracket } = await createBom(plant.lead);
  const page = await openPhone(plant.lead, `/boms/${bracket.id}`);
  await pressButton(page, /^Clamp/);

  await pressButton(page, "Actions for Handle");
  await pressButton(page, "Remove component");
  await pressButton(page, "Remove");
  await expect(findText(page, "Handle")).toHaveCount(0);
});

test("a member follows where-used upwards and is offered no change", async ({
  plant,
  openPhone,
}) => {
  const { handle } = await createBom(plant.lead);
  const page = await openPhone(plant.member, `/boms/${handle.id}`);
  await expect(findText(page, "No components")).toBeVisible();
  await expect(findButton(page, "Add component")).toHaveCount(0);

  await pressTab(page, "Where used");
  await pressButton(page, /^Clamp/);
  await pressButton(page, "Actions for Bracket");

  await expect(page.getByRole("dialog").getByRole("button").filter({ hasText: /\w/ })).toHaveText([
    "Show its components",
    "Show where it is used",
    "Show stock",
  ]);
});

test("a forecast line is edited from its row", async ({ plant, openPhone }) => {
  await createMaterials(plant.lead);
  const page = await openPhone(plant.lead, "/plans/forecast");
  await pressButton(page, "New forecast line");
  await pickOption(page, "Item", "Bracket");
  await findField(page, "Quantity").fill("200");
  await pressButton(page, "Add to plan");

  await pressButton(page, /^Bracket.*200 pcs/);
  await findField(page, "Quantity").fill("240");
  await pressButton(page, "Save changes");

  await expect(findButton(page, /^Bracket.*240 pcs/)).toBeVisible();
});

test("deleting a line with unsaved changes returns to the list", async ({ plant, openPhone }) => {
  await createMaterials(plant.lead);
  const periodKey = getPeriodKey("month", getDate(0));
  await createPlanLine(plant.lead, { type: "forecast", itemCode: "A", quantity: 200, periodKey });
  const page = await openPhone(plant.lead, "/plans/forecast");
  await pressButton(page, /^Bracket.*200 pcs/);
  await findField(page, "Quantity").fill("0");

  await pressMenuAction(page, "Delete line");
  await pressButton(page, "Delete");

  await expect(findText(page, "No forecast ahead")).toBeVisible();
});
