import { randomUUID } from "node:crypto";
import type { Page } from "@playwright/test";
import type { Indicator, IndicatorActualPage, Material } from "@/api/generated/endpoints";
import { expect, test } from "../support/fixtures";
import { findField, findText, openPath, pressButton, signIn } from "../support/phone";
import { getDate, type Plant } from "../support/plant";
import { bookStock, createMaterial, getOnHand, listLaterMoves } from "../support/stock";

async function openMaterialAndDisconnect(page: Page) {
  await pressButton(page, /^O-ring/);
  await expect(findText(page, "Lead time")).toBeVisible();
  await page.context().setOffline(true);
  await expect(findText(page, /^Offline/)).toBeVisible({ timeout: 45_000 });
}

/** Leaves the phone with 9 on hand in its catalogue, 3 on the server, and a waiting Out 5. */
async function queueOutdatedMove(page: Page, plant: Plant, material: Material) {
  await openMaterialAndDisconnect(page);
  await plant.lead.post("/stock-moves", {
    clientId: randomUUID(),
    materialId: material.id,
    direction: "out",
    quantity: 6,
  });
  await bookStock(page, "Out", 5);
  await expect(findText(page, /1 entry waiting to send/)).toBeVisible();
}

test("a refused Out 5 stays in the queue and does not block a later In 2", async ({
  plant,
  openPhone,
}) => {
  const material = await createMaterial(plant, { openingStock: 9 });
  const page = await openPhone(plant.member, "/materials");
  await queueOutdatedMove(page, plant, material);
  await bookStock(page, "In", 2);
  await expect(findText(page, /2 entries waiting to send/)).toBeVisible();

  await page.context().setOffline(false);
  await pressButton(page, "View");

  await expect(findText(page, "Only 3 in stock")).toBeVisible();
  await expect.poll(() => getOnHand(plant, material)).toBe(5);
});

test("a refused move can be corrected", async ({ plant, openPhone }) => {
  const material = await createMaterial(plant, { openingStock: 9 });
  const page = await openPhone(plant.member, "/materials");
  await queueOutdatedMove(page, plant, material);
  await page.context().setOffline(false);
  await pressButton(page, "View");

  await pressButton(page, "Correct");
  await findField(page, "Quantity").fill("3");
  await pressButton(page, "Book 3 out");

  await expect(findText(page, "Everything has been sent")).toBeVisible();
  expect(await getOnHand(plant, material)).toBe(0);
});

test("an entry arrives once, as its author, after a shift change", async ({
  plant,
  server,
  openPhone,
}) => {
  await createMaterial(plant, { openingStock: 3 });
  const page = await openPhone(plant.member, "/materials");
  await page.route(`${server.url}/stock-moves`, (route) => route.abort());
  await openMaterialAndDisconnect(page);
  await bookStock(page, "In", 2);
  await expect(findText(page, /1 entry waiting to send/)).toBeVisible();
  await page.context().setOffline(false);
  await openPath(page, "/profile");
  await pressButton(page, "Sign out");
  await page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();
  await signIn(page, plant.lead);

  const logout = page.waitForResponse(`${server.url}/auth/logout`, { timeout: 60_000 });
  await page.unrouteAll();

  expect((await logout).status()).toBe(204);
  expect(await listLaterMoves(plant)).toMatchObject([{ quantity: 2, by: plant.member.id }]);
});

test("a queued duplicate actual asks “Replace?” in the queue", async ({ plant, openPhone }) => {
  const indicator = { name: "Scrap rate", unit: "%", target: 5, direction: "lower" };
  const { id } = await plant.head.post<Indicator>("/indicators", indicator);
  const page = await openPhone(plant.member, `/indicators/${id}/actual`);
  await findField(page, "Actual").fill("4");
  await page.context().setOffline(true);
  const lastDayOfLastMonth = getDate(-new Date().getUTCDate());
  await plant.head.post(`/indicators/${id}/actuals`, {
    clientId: randomUUID(),
    periodKey: lastDayOfLastMonth.slice(0, 7),
    value: 6,
  });
  await pressButton(page, "Save actual");
  await expect(findText(page, /1 entry waiting to send/)).toBeVisible();
  await page.context().setOffline(false);
  await pressButton(page, "View");

  await pressButton(page, "Replace");
  await page
    .getByRole("dialog", { name: "Replace?" })
    .getByRole("button", { name: "Replace" })
    .click();

  await expect(findText(page, "Everything has been sent")).toBeVisible();
  const { items } = await plant.head.get<IndicatorActualPage>(`/indicators/${id}/actuals`);
  expect(items).toMatchObject([{ value: 4 }]);
});
