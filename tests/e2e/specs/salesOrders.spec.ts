import type { SalesOrder } from "@/api/generated/endpoints";
import { expect, test } from "../support/fixtures";
import {
  findButton,
  findField,
  findStep,
  findText,
  pickDate,
  pickOption,
  pressButton,
  pressMenuAction,
  pressTab,
} from "../support/phone";
import { getDate, type Plant } from "../support/plant";
import { createMaterial, getOnHand, listLaterMoves } from "../support/stock";

/** Creates SO-1 for 20 O-rings, of which 30 are on hand. */
async function createOrder(plant: Plant) {
  const material = await createMaterial(plant, { openingStock: 30 });
  const order = await plant.lead.post<SalesOrder>("/sales-orders", {
    number: "SO-1",
    customer: "Harbour Marine",
    itemCode: material.code,
    quantity: 20,
    dueDate: getDate(7),
  });
  return { material, path: `/orders/${order.id}` };
}

test("a lead creates an order", async ({ plant, openPhone }) => {
  await createMaterial(plant);
  const page = await openPhone(plant.lead, "/orders");

  await pressButton(page, "New order");
  await findField(page, "Order number").fill("SO-1");
  await findField(page, "Customer").fill("Harbour Marine");
  await pickOption(page, "Item", "O-ring");
  await findField(page, "Quantity").fill("20");
  await pickDate(page, "Due date", getDate(7));
  await pressButton(page, "Create order");

  await expect(findText(page, "20 pcs")).toBeVisible();
});

test("an order raised above the stock shows the shortage", async ({ plant, openPhone }) => {
  const { path } = await createOrder(plant);
  const page = await openPhone(plant.lead, path);

  await pressMenuAction(page, "Edit order");
  await findField(page, "Quantity").fill("35");
  await pressButton(page, "Save changes");

  await expect(findText(page, "5 pcs short")).toBeVisible();
});

test("shipping and closing an order changes its status and moves no stock", async ({
  plant,
  openPhone,
}) => {
  const { material } = await createOrder(plant);
  const page = await openPhone(plant.lead, "/orders");
  await pressButton(page, /^Harbour Marine/);

  for (const label of ["Mark as shipped", "Close order"]) {
    await pressButton(page, label);
    await page.getByRole("dialog").getByRole("button", { name: label }).click();
  }

  await expect(findStep(page, "Closed")).toBeVisible();
  await pressButton(page, "Back");
  await expect(findText(page, "No open orders")).toBeVisible();
  await pressTab(page, "Closed");
  await expect(findText(page, "Harbour Marine")).toBeVisible();
  expect(await getOnHand(plant, material)).toBe(30);
});

test("a member books an order's goods out without typing", async ({ plant, openPhone }) => {
  const { path } = await createOrder(plant);
  const page = await openPhone(plant.member, path);

  await pressButton(page, "Book the goods out of stock");
  await pressButton(page, "Book 20 out");

  await expect(findText(page, "MAT-0012 · 10 pcs on hand")).toBeVisible();
  expect(await listLaterMoves(plant)).toMatchObject([
    { direction: "out", quantity: 20, comment: "SO-1" },
  ]);
});

test("an order whose goods are booked out offers no second booking and shows no shortage", async ({
  plant,
  openPhone,
}) => {
  const { path } = await createOrder(plant);
  const page = await openPhone(plant.member, path);

  await pressButton(page, "Book the goods out of stock");
  await pressButton(page, "Book 20 out");

  await expect(findText(page, "20 of 20 booked out")).toBeVisible();
  await expect(findButton(page, /out of stock$/)).toBeHidden();
  await expect(findText(page, /short$/)).toBeHidden();
});

test("an order offers only the remainder after a partial booking that waits offline", async ({
  plant,
  openPhone,
}) => {
  const { path } = await createOrder(plant);
  const page = await openPhone(plant.member, path);
  await expect(findText(page, "MAT-0012 · 30 pcs on hand")).toBeVisible();
  await page.context().setOffline(true);
  await pressButton(page, "Book the goods out of stock");
  await findField(page, "Quantity").fill("12");
  await pressButton(page, "Book 12 out");

  await pressButton(page, "Book the remaining 8 pcs out of stock");

  await expect(findField(page, "Quantity")).toHaveValue("8");
});
