import { filmedCode, launchWithCamera } from "../support/camera";
import { expect, test } from "../support/fixtures";
import { findButton, findField, findText, openPath, pressButton, pressTab } from "../support/phone";
import { createMaterial, getOnHand, listLaterMoves } from "../support/stock";

test.use({ launchOptions: [launchWithCamera, { scope: "worker" }] });

test("acceptance 7: an Out of 5 with 3 on hand shows “Only 3 in stock” and saves nothing", async ({
  plant,
  openPhone,
}) => {
  const material = await createMaterial(plant, { code: filmedCode, openingStock: 3 });
  const page = await openPhone(plant.member);
  await pressTab(page, "Do");
  await pressButton(page, /^Scan/);
  await expect(findText(page, "O-ring")).toBeVisible();

  await page.getByRole("radio", { name: "Out" }).click();
  await findField(page, "Quantity").fill("5");

  await expect(findText(page, "Only 3 in stock")).toBeVisible();
  await expect(findButton(page, "Book 5 out")).toBeDisabled();
  expect(await getOnHand(plant, material)).toBe(3);
  expect(await listLaterMoves(plant)).toEqual([]);
});

test("acceptance 8: an In of 2 scanned offline is booked exactly once after reconnecting", async ({
  plant,
  server,
  openPhone,
}) => {
  const material = await createMaterial(plant, { code: filmedCode, openingStock: 3 });
  const page = await openPhone(plant.member, "/materials");
  await expect(findText(page, "O-ring")).toBeVisible();
  // Only the server goes away: a phone has its barcode reader built in, and a browser must load it.
  await page.route(`${server.url}/**`, (route) => route.abort());
  await pressButton(page, "Scan");
  await expect(findField(page, "Quantity")).toBeVisible();
  await page.context().setOffline(true);

  await page.getByRole("radio", { name: "In" }).click();
  await pressButton(page, "One more");
  await pressButton(page, "Book 2 in");

  await expect(findText(page, /^Offline · 1 entry waiting to send/)).toBeVisible();
  await pressButton(page, "Close");
  await expect(findButton(page, /^O-ring/)).toHaveText(/5\s*pcs$/);
  expect(await getOnHand(plant, material)).toBe(3);

  await page.unrouteAll();
  await page.context().setOffline(false);

  await expect(findText(page, /^(Offline|Sending)/)).toBeHidden();
  await expect(findButton(page, /^O-ring/)).toHaveText(/5\s*pcs$/);
  expect(await getOnHand(plant, material)).toBe(5);
  expect(await listLaterMoves(plant)).toMatchObject([{ direction: "in", quantity: 2 }]);
});

test("a field's scan button fills it from the camera, without contacting another host", async ({
  plant,
  openPhone,
}) => {
  const page = await openPhone(plant.lead);
  const externalUrls: string[] = [];
  await page.route(
    (url) => !["127.0.0.1", "localhost"].includes(url.hostname),
    (route) => {
      externalUrls.push(route.request().url());
      return route.abort();
    },
  );
  await openPath(page, "/materials/new");

  await pressButton(page, "Scan a code");

  await expect(page.getByRole("dialog")).toBeHidden();
  await expect(findField(page, "Code")).toHaveValue(filmedCode);
  expect(externalUrls).toEqual([]);
});
