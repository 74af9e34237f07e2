import type { Page } from "@playwright/test";
import { expect, test } from "../support/fixtures";
import { findButton, findStep, openPath, pressButton, submitSignIn } from "../support/phone";
import { createMaterial, importMaterials } from "../support/stock";

/** A screenful of rows, FlashList's draw distance, and the buttons of two screens. */
const maxMountedButtonCount = 80;

function countMountedButtons(page: Page): Promise<number> {
  return page.getByRole("button", { includeHidden: true }).count();
}

test("a covered list of 20,000 materials mounts no further rows", async ({
  server,
  plant,
  openPhone,
}) => {
  await importMaterials(server.url, plant, 20_000);
  const page = await openPhone(plant.member);
  await page.waitForFunction(() => Number(localStorage.getItem("materials/v1/snapshot")) > 1);
  await openPath(page, "/materials");

  await pressButton(page, /^Part 0/);

  await expect(findButton(page, "Book stock")).toBeVisible();
  expect(await countMountedButtons(page)).toBeLessThan(maxMountedButtonCount);
});

test("a covered list loads no further page", async ({ plant, openPhone }) => {
  const material = await createMaterial(plant);
  const createOrder = (index: number) =>
    plant.lead.post("/sales-orders", {
      number: `SO-${index}`,
      customer: "Brandt",
      itemCode: material.code,
      quantity: 1,
      dueDate: "2030-01-01",
    });
  await Promise.all(Array.from({ length: 100 }, (_, index) => createOrder(index)));
  const page = await openPhone(plant.member, "/orders");
  const pageRequestUrls: string[] = [];
  page.on("request", (request) => {
    if (/sales-orders\?.*cursor=/.test(request.url())) pageRequestUrls.push(request.url());
  });

  await page.getByRole("button", { name: /SO-/ }).first().click();
  await expect(findStep(page, "Open")).toBeVisible();
  await pressButton(page, "Back");
  await expect(page.getByRole("button", { name: /SO-/ }).first()).toBeVisible();

  expect(pageRequestUrls).toEqual([]);
});

test("a list keeps its scroll position while it is covered", async ({
  server,
  plant,
  openPhone,
}) => {
  await importMaterials(server.url, plant, 300);
  const page = await openPhone(plant.member, "/materials");
  await findButton(page, /^Part 0/).hover();
  await page.mouse.wheel(0, 6000);
  const row = findButton(page, /^Part 190/);
  await row.scrollIntoViewIfNeeded();
  const rowBox = await row.boundingBox();

  await row.click();
  await expect(findButton(page, "Book stock")).toBeVisible();
  await pressButton(page, "Back");

  await expect.poll(() => row.boundingBox()).toEqual(rowBox);
});

test("a deep link opens its item after sign-in, and Back leads to Home", async ({
  plant,
  openPhone,
}) => {
  const material = await createMaterial(plant);
  const page = await openPhone(undefined, `/materials/${material.id}`);

  await submitSignIn(page, plant.member);
  await expect(page.getByRole("heading", { name: material.name })).toBeVisible();

  await pressButton(page, "Back");
  await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();
});

test("the next user starts on Home, not on an earlier user's deep link", async ({
  plant,
  openPhone,
}) => {
  const page = await openPhone(undefined, "/profile");
  await submitSignIn(page, plant.member);
  await pressButton(page, "Sign out");

  await submitSignIn(page, plant.lead);

  await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();
});
