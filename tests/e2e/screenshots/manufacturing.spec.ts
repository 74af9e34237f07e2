import type { Page } from "@playwright/test";
import type { Material } from "@/api/generated/endpoints";
import { getPeriodKey } from "@/formatting/periods";
import { test as emptyPlantTest } from "../support/fixtures";
import {
  findButton,
  findText,
  openPath,
  pressButton,
  pressMenuAction,
  pressTab,
} from "../support/phone";
import { getDate } from "../support/plant";
import { capture, captureStates, test } from "../support/screenshots";

async function captureNoMatch(page: Page, name: string) {
  await pressButton(page, "Search");
  await page.getByRole("searchbox").fill("zinc");
  await findText(page, "No matches").waitFor();
  await capture(page, `${name}--no-match`);
}

test("plans", async ({ openDemo }) => {
  const page = await openDemo("lead", "/plans/mps");
  await captureStates(page, "manufacturing/mps");
  await page
    .getByRole("button", { name: /MAT-0101/ })
    .first()
    .click();
  await pressButton(page, /^Week: /);
  await capture(page, "manufacturing/mps-line--week-picker");

  for (const type of ["sop", "forecast", "mrp"]) {
    await openPath(page, `/plans/${type}`);
    await capture(page, `manufacturing/${type}-lines`);
  }
});

test("bills of materials", async ({ openDemo }) => {
  const page = await openDemo("lead", "/boms");
  await captureStates(page, "manufacturing/boms");
  await pressButton(page, /^Bracket/);
  await captureStates(page, "manufacturing/bom");
  await pressButton(page, /MAT-0205/);
  await pressButton(page, /MAT-0208/);
  await capture(page, "manufacturing/bom--expanded");
  await pressButton(page, "Actions for Clamp");
  await capture(page, "manufacturing/bom--actions");
  await pressButton(page, "Show where it is used");
  await capture(page, "manufacturing/bom--where-used");
});

test("MRP", async ({ openDemo }) => {
  const page = await openDemo("lead", "/mrp");
  await captureStates(page, "manufacturing/mrp");
  await pressMenuAction(page, "Recompute");
  await findText(page, /^Run 2/).waitFor();
  await findText(page, /^MRP found/).waitFor({ state: "hidden" });
  await pressMenuAction(page, "Earlier runs");
  await capture(page, "manufacturing/mrp--runs");
  await page.getByRole("radio", { name: "Run 1" }).click();
  await pressButton(page, /^Clamp/);
  await capture(page, "manufacturing/mrp-item--superseded");
  await pressButton(page, "Show latest");
  await findButton(page, "Enter as a firm order").waitFor();
  await captureStates(page, "manufacturing/mrp-item");

  await openPath(page, "/mrp");
  await pressButton(page, /^O-ring/);
  await capture(page, "manufacturing/mrp-item--late");
  await pressButton(page, /firm order$/);
  await capture(page, "manufacturing/line--from-mrp");
});

emptyPlantTest("empty, no match and long titles", async ({ plant: { lead }, openPhone }) => {
  const page = await openPhone(lead);
  for (const path of ["/plans/mps", "/boms", "/mrp"]) {
    await openPath(page, path);
    await capture(page, `manufacturing/${path.split("/").at(-1)}--empty`);
  }

  const name = "Stainless steel valve housing with flange ".repeat(5).slice(0, 200);
  const parent = await lead.post<Material>("/materials", { code: "A", name });
  const child = await lead.post<Material>("/materials", {
    code: "B",
    name,
    safetyStock: 1234567.5,
  });
  await lead.post("/bom-lines", { parentItemCode: "A", childItemCode: "B", qtyPer: 12345.678 });
  await lead.post("/mrp-runs");
  const periodKey = getPeriodKey("week", getDate(0));
  await lead.post("/plan-lines", { type: "mps", itemCode: "A", periodKey, quantity: 1234567.5 });
  await page.setViewportSize({ width: 320, height: 640 });
  for (const path of ["/plans/mps", "/boms"]) {
    const listName = `manufacturing/${path.split("/").at(-1)}`;
    await openPath(page, path);
    await findText(page, name).waitFor();
    await capture(page, `${listName}--long`);
    await captureNoMatch(page, listName);
  }
  await openPath(page, `/boms/${parent.id}`);
  await capture(page, "manufacturing/bom--long");
  await openPath(page, `/mrp/${child.id}`);
  await capture(page, "manufacturing/mrp-item--long");
  await openPath(page, "/mrp");
  await pressTab(page, "All items");
  await capture(page, "manufacturing/mrp--long");
  await captureNoMatch(page, "manufacturing/mrp");
});
