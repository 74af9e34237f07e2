import { randomUUID } from "node:crypto";
import type { Page } from "@playwright/test";
import { expect, test } from "../support/fixtures";
import {
  findButton,
  findField,
  findText,
  openPath,
  pressButton,
  pressMenuAction,
  pressTab,
} from "../support/phone";
import { createRecord, createTemplate } from "../support/records";
import { createMaterial, getOnHand, importMaterials, listLaterMoves } from "../support/stock";

async function enterCode(page: Page, code: string) {
  await findField(page, "Material code").fill(code);
  await pressButton(page, "Use this code");
}

test("acceptance 11: without camera permission, Scan shows the explanation and manual entry", async ({
  plant,
  openPhone,
}) => {
  await createMaterial(plant, { openingStock: 3 });
  const page = await openPhone(plant.member);
  // Chromium denies every permission that is not listed.
  await page.context().grantPermissions([]);

  await openPath(page, "/scan");

  await expect(findText(page, "Scanning needs the camera")).toBeVisible();
  await enterCode(page, "mat-0012");
  await pressButton(page, "Book 1 in");
  await expect(findText(page, "Booked 1 pcs in")).toBeVisible();
});

test("a keyboard-wedge scanner books one supplier barcode after another without a tap", async ({
  plant,
  openPhone,
}) => {
  await createMaterial(plant, { barcodes: ["036000291452"] });
  await createMaterial(plant, { code: "0012", name: "Bolt" });
  const page = await openPhone(plant.member, "/scan");

  await expect(findField(page, "Material code")).toBeFocused();
  await page.keyboard.type("]C10100036000291452\n");
  await expect(findText(page, "O-ring")).toBeVisible();
  await pressButton(page, "Book 1 in");
  await expect(findField(page, "Material code")).toBeFocused();
  await page.keyboard.type("0012\n");

  await expect(findText(page, "Bolt")).toBeVisible();
});

test("an unknown code shows “Material not found” and offers a search", async ({
  plant,
  openPhone,
}) => {
  await createMaterial(plant);
  const page = await openPhone(plant.member, "/scan");
  await enterCode(page, "12");
  await expect(findText(page, "Material not found")).toBeVisible();

  await pressButton(page, "Search materials");
  await page.getByRole("radio", { name: "O-ring" }).click();

  await expect(findButton(page, "Book 1 in")).toBeVisible();
});

test("a second phone shows a move without a refresh", async ({ plant, openPhone }) => {
  const { id } = await createMaterial(plant, { openingStock: 10 });
  const secondPhone = await openPhone(plant.lead, `/materials/${id}`);
  await expect(findText(secondPhone, "10 pcs")).toBeVisible();
  const page = await openPhone(plant.member, `/materials/${id}/book`);

  await page.getByRole("radio", { name: "Out" }).click();
  await findField(page, "Quantity").fill("4");
  await pressButton(page, "Book 4 out");

  await expect(findText(secondPhone, "6 pcs")).toBeVisible();
  await expect(findText(secondPhone, "−4 pcs")).toBeVisible();
});

test("a count asks again after a move, then books the difference", async ({ plant, openPhone }) => {
  const material = await createMaterial(plant, { openingStock: 40 });
  const page = await openPhone(plant.lead, `/materials/${material.id}`);
  await expect(findText(page, "Lead time")).toBeVisible();
  await pressMenuAction(page, "Count stock");
  await findField(page, "Counted quantity").fill("33");
  await plant.member.post("/stock-moves", {
    clientId: randomUUID(),
    materialId: material.id,
    direction: "out",
    quantity: 5,
  });

  await pressButton(page, "Save count");
  await expect(findText(page, /^The stock changed to 35/)).toBeVisible();
  await expect(findText(page, "The difference of −2 pcs will be booked.")).toBeVisible();
  await pressButton(page, "Save count");

  await expect(findText(page, "Stock count")).toBeVisible();
  expect(await getOnHand(plant, material)).toBe(33);
  expect(await listLaterMoves(plant)).toHaveLength(2);
});

test("a lead creates a material with opening stock", async ({ plant, openPhone }) => {
  const page = await openPhone(plant.lead, "/materials");

  await pressButton(page, "New material");
  await findField(page, "Code").fill("0021");
  await findField(page, "Name").fill("Hex bolt");
  await findField(page, "Opening stock").fill("250");
  await pressButton(page, "Create material");

  await expect(findText(page, "250 pcs")).toBeVisible();
  await expect(findText(page, "Lead time")).toBeVisible();
});

test("a lead creates the material of an unknown code and returns to book it", async ({
  plant,
  openPhone,
}) => {
  const page = await openPhone(plant.lead, "/scan");
  await enterCode(page, "0021");

  await pressButton(page, "Create a material with this code");
  await expect(findField(page, "Code")).toHaveValue("0021");
  await findField(page, "Name").fill("Hex bolt");
  await pressButton(page, "Create material");

  await expect(findButton(page, "Book 1 in")).toBeVisible();
});

test("a barcode is saved only when no other material has it", async ({ plant, openPhone }) => {
  await createMaterial(plant, { barcodes: ["036000291452"] });
  const { id } = await createMaterial(plant, { code: "0021", name: "Hex bolt" });
  const page = await openPhone(plant.lead, `/materials/${id}`);

  await pressMenuAction(page, "Edit material");
  await pressButton(page, "Add barcode");
  await findField(page, "Barcode 1").fill("0036000291452");
  await pressButton(page, "Save changes");
  await expect(findText(page, /already belongs to MAT-0012/)).toBeVisible();
  await findField(page, "Barcode 1").fill("2112345678900");
  await pressButton(page, "Save changes");

  await expect(findText(page, "2112345678900")).toBeVisible();
});

test("an archived material moves to the Archived list", async ({ plant, openPhone }) => {
  await createMaterial(plant);
  await createMaterial(plant, { code: "0021", name: "Hex bolt" });
  const page = await openPhone(plant.lead, "/materials");
  await pressButton(page, /^Hex bolt/);

  await pressMenuAction(page, "Archive material");
  await pressButton(page, "Archive");

  await expect(findText(page, "Material archived")).toBeVisible();
  await pressButton(page, "Back");
  await expect(findText(page, "1 material")).toBeVisible();
  await pressTab(page, "Archived");
  await expect(findText(page, "Hex bolt")).toBeVisible();
});

test("a printed label shows the material's name beside a QR code", async ({ plant, openPhone }) => {
  const { id } = await createMaterial(plant, { name: 'Pipe <1/2">' });
  const page = await openPhone(plant.member, `/materials/${id}`);
  await expect(findText(page, "On hand")).toBeVisible();

  const [labelPage] = await Promise.all([
    page.waitForEvent("popup"),
    pressMenuAction(page, "Print label"),
  ]);

  await expect(labelPage.getByText('Pipe <1/2">')).toBeVisible();
  await expect(labelPage.locator("svg")).toBeVisible();
});

test("20,000 materials can be searched and scanned after a restart without the server", async ({
  plant,
  server,
  openPhone,
}) => {
  await importMaterials(server.url, plant, 20_000);
  const page = await openPhone(plant.member);
  // The stored snapshot has a syncedAt once it holds every page.
  await page.waitForFunction(
    () =>
      Object.keys(localStorage).some(
        (key) => key.includes("snapshot") && localStorage.getItem(key)?.includes("syncedAt"),
      ),
    null,
    { polling: 500, timeout: 60_000 },
  );
  await page.route(`${server.url}/**`, (route) => route.abort());
  await openPath(page, "/materials?search=open");
  await expect(findText(page, "20,000 materials")).toBeVisible();

  await page.getByRole("searchbox").pressSequentially("part 12345");
  await expect(findText(page, "1 material")).toBeVisible();

  await pressButton(page, "Scan");
  await enterCode(page, "P-19999");
  await expect(findText(page, "Part 19999")).toBeVisible();
});

test("a scanned lot leads to its quality records", async ({ plant, openPhone }) => {
  const template = await createTemplate(plant);
  await createRecord(plant, { outputId: template.id, lot: "L-77", values: { gap: 12 } });
  const page = await openPhone(plant.member, "/scan");

  await enterCode(page, "L-77");
  await pressButton(page, "Show this lot's records");

  await expect(findButton(page, /^Gap 12 mm/)).toBeVisible();
});
