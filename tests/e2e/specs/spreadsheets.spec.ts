import type { Material } from "@/api/generated/endpoints";
import { chooseFile, readRoverPartsList, receiveSharedFile } from "../support/files";
import { expect, test } from "../support/fixtures";
import { findButton, findText, pickOption, pressButton, pressMenuAction } from "../support/phone";

type MaterialPage = { items: Material[] };

test("the rover's parts list imports through the mapping, with each problem row named", async ({
  plant,
  openPhone,
}) => {
  const page = await openPhone(plant.lead, "/import/materials");
  await chooseFile(page, "parts_list.csv", await readRoverPartsList());
  await pickOption(page, "Code", "part #");
  await pickOption(page, "Name", "long name");
  await pressButton(page, "Preview the import");

  await expect(findText(page, /^Row \d+$/)).toHaveText(["Row 19", "Row 47"]);
  await expect(findButton(page, "Import")).toBeDisabled();

  await pressButton(page, "Leave out row 47");
  await pressButton(page, "Import 58 rows");

  await expect(findText(page, "58 rows imported")).toBeVisible();
  expect((await plant.lead.get<MaterialPage>("/materials?limit=100")).items).toHaveLength(58);
});

test("an ambiguous file is imported with the chosen encoding and decimal separator", async ({
  plant,
  openPhone,
}) => {
  const page = await openPhone(plant.lead, "/import/materials");
  const content = Buffer.from("code;name;safety stock\n0012;Hülse;1,250\n", "latin1");
  await chooseFile(page, "stock.csv", content);

  await page.getByRole("radio", { name: "Western European (Windows-1252)" }).click();
  await pressButton(page, "Preview the import");
  await expect(findText(page, /“1,250” is ambiguous/)).toBeVisible();
  await page.getByRole("radio", { name: "Decimal comma: 1,250 is 1.25" }).click();
  await pressButton(page, "Import 1 row");

  await expect(findText(page, "1 row imported")).toBeVisible();
  expect((await plant.lead.get<MaterialPage>("/materials")).items).toMatchObject([
    { code: "0012", name: "Hülse", safetyStock: 1.25 },
  ]);
});

test("an export downloads, and imports again without a change", async ({ plant, openPhone }) => {
  await plant.lead.post("/materials", { code: "A", name: "Bracket" });
  await plant.lead.post("/materials", { code: "B", name: "Clamp" });
  await plant.lead.post("/bom-lines", { parentItemCode: "A", childItemCode: "B", qtyPer: 1.125 });
  const page = await openPhone(plant.lead, "/boms");

  const workbook = await receiveSharedFile(page, () => pressMenuAction(page, "Export to Excel"));
  expect(workbook.name).toMatch(/^bom-lines-.+\.xlsx$/);

  await pressMenuAction(page, "Import from a spreadsheet");
  await chooseFile(page, workbook.name, workbook.content);
  await pressButton(page, "Preview the import");
  await expect(findText(page, "This file would change nothing.")).toBeVisible();
});

test("an unreadable file is refused with its cause", async ({ plant, openPhone }) => {
  const page = await openPhone(plant.lead, "/import/materials");
  await chooseFile(page, "drawing.pdf", "%PDF-1.7");
  await expect(findText(page, /^This file cannot be read/)).toBeVisible();
});

test("the sample file passes the preview", async ({ plant, openPhone }) => {
  const page = await openPhone(plant.lead, "/import/materials");

  const sample = await receiveSharedFile(page, () => pressButton(page, "Get a sample file"));
  await chooseFile(page, sample.name, sample.content);
  await pressButton(page, "Preview the import");

  await expect(findText(page, "No problems found")).toBeVisible();
});
