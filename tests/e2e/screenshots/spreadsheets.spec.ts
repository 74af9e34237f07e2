import { enlargeText } from "../support/accessibility";
import { chooseFile, readRoverPartsList } from "../support/files";
import { test } from "../support/fixtures";
import { findButton, findText, openPath, pickOption, pressButton } from "../support/phone";
import { capture } from "../support/screenshots";

test("import", async ({ plant, openPhone }) => {
  const page = await openPhone(plant.lead, "/import/materials");
  await chooseFile(page, "drawing.pdf", "%PDF-1.7");
  await findText(page, /^This file cannot be read/).waitFor();
  await capture(page, "import/file--unreadable");
  await chooseFile(page, "parts_list.csv", await readRoverPartsList());
  await pickOption(page, "Code", "part #");
  await capture(page, "import/columns");
  await pressButton(page, /^Name: /);
  await capture(page, "import/columns--picker");
  await page.getByRole("radio", { name: "long name" }).click();
  await pressButton(page, "Preview the import");
  await findText(page, "Row 47").waitFor();
  await capture(page, "import/preview--problems");
  await pressButton(page, "Leave out row 47");
  await findButton(page, "Import 58 rows").waitFor();
  await capture(page, "import/preview");
  await pressButton(page, "Import 58 rows");
  await findText(page, "58 rows imported").waitFor();
  await capture(page, "import/done");

  await openPath(page, "/import/materials");
  await page.setViewportSize({ width: 320, height: 640 });
  await chooseFile(page, "a.csv", Buffer.from("code;name;safety stock\n1;Hülse;1,250", "latin1"));
  await findText(page, "Encoding").waitFor();
  await capture(page, "import/columns--encoding");
  await page.getByRole("radio", { name: "Windows-1252" }).click();
  await pressButton(page, "Preview the import");
  await findText(page, "Decimal separator").waitFor();
  await capture(page, "import/preview--ambiguous");

  await page.setViewportSize({ width: 390, height: 844 });
  await page.context().setOffline(true);
  await page.getByRole("radio", { name: "Decimal comma" }).click();
  await findButton(page, "Check again").waitFor();
  await capture(page, "import/preview--offline");
  await enlargeText(page);
  await capture(page, "import/preview--large-text");
});
