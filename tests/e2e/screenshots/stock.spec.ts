import { join } from "node:path";
import type { Page } from "@playwright/test";
import { enlargeText } from "../support/accessibility";
import { test as plantTest } from "../support/fixtures";
import { screenshotDirectory } from "../support/paths";
import {
  findField,
  findText,
  openPath,
  pressButton,
  pressMenuAction,
  pressTab,
} from "../support/phone";
import { getDate } from "../support/plant";
import {
  capture,
  captureQueryStates,
  captureStates,
  captureWholeScreen,
  disconnectNetwork,
  test,
} from "../support/screenshots";
import { createMaterial } from "../support/stock";

async function saveLabels(page: Page, name: string) {
  const popup = page.waitForEvent("popup");
  await pressMenuAction(page, "Print labels for this list");
  const labelPage = await popup;
  await labelPage.waitForLoadState();
  await labelPage.pdf({ path: join(screenshotDirectory, `${name}.pdf`), preferCSSPageSize: true });
  await labelPage.close();
}

test("scan without a camera", async ({ openDemo }) => {
  const page = await openDemo("lead", "/scan");
  await findText(page, "Scanning needs the camera").waitFor();
  await findField(page, "Material code").fill("MAT-9999");
  await pressButton(page, "Use this code");
  await capture(page, "scan/not-found");

  await pressButton(page, "Search materials");
  await capture(page, "scan/search");

  await page.getByRole("radio", { name: "MAT-0012" }).click();
  await pressButton(page, "Add a comment");
  await disconnectNetwork(page);
  await capture(page, "scan/booking--offline");
  await enlargeText(page);
  await capture(page, "scan/booking--large-text");
});

test("scan without a stored catalogue", async ({ openDemo }) => {
  const page = await openDemo("lead", "/scan");
  await captureQueryStates(page, "scan/catalogue", async () => {
    await findField(page, "Material code").fill("MAT-0012");
    await pressButton(page, "Use this code");
  });
});

test("materials", async ({ openDemo }) => {
  const page = await openDemo("lead", "/materials");
  await captureStates(page, "stock/materials");

  await pressTab(page, "Moves");
  await capture(page, "stock/moves");
  await pressTab(page, "Archived");
  await capture(page, "stock/archived");

  await pressTab(page, "Materials");
  await saveLabels(page, "stock/labels");

  await pressButton(page, "Search");
  await page.getByRole("searchbox").fill("turbine");
  await capture(page, "stock/materials--no-match");
  await pressButton(page, "New material");
  await pressButton(page, "Create material");
  await captureWholeScreen(page, "stock/new-material--invalid");
});

test("material", async ({ openDemo }) => {
  const page = await openDemo("lead", "/materials");
  await pressButton(page, /^O-ring 12/);
  await captureStates(page, "stock/material");
  const { pathname } = new URL(page.url());

  await findText(page, "Lead time").waitFor();
  await captureWholeScreen(page, "stock/material--whole");
  await pressButton(page, "More actions");
  await capture(page, "stock/material--menu");
  await pressButton(page, "Count stock");
  await findField(page, "Counted quantity").fill("2");
  await capture(page, "stock/count--entered");

  await openPath(page, `${pathname}/book?direction=out&quantity=5`);
  await captureStates(page, "stock/material-book");
});

test("moves of a material", async ({ openDemo }) => {
  const page = await openDemo("lead", "/materials");
  await pressButton(page, /^O-ring 12/);
  await page.waitForURL("**/materials/*");
  await openPath(page, `${new URL(page.url()).pathname}/moves`);
  await captureStates(page, "stock/material-moves");
});

test("orders", async ({ openDemo }) => {
  const page = await openDemo("lead", "/orders");
  await captureStates(page, "orders/list");
  await pressTab(page, "Shipped");
  await capture(page, "orders/list--shipped");

  await pressTab(page, "Open");
  await pressButton(page, /SO-1045/);
  await captureStates(page, "orders/order");
  await pressButton(page, "Mark as shipped");
  await capture(page, "orders/order--ship");

  await openPath(page, "/orders");
  await pressButton(page, "Search");
  await page.getByRole("searchbox").fill("turbine");
  await findText(page, "No matches").waitFor();
  await capture(page, "orders/list--no-match");
});

plantTest("empty lists and long titles", async ({ plant, openPhone }) => {
  const page = await openPhone(plant.lead, "/materials");
  await capture(page, "stock/materials--empty");
  await pressTab(page, "Moves");
  await capture(page, "stock/moves--empty");
  await openPath(page, "/orders");
  await capture(page, "orders/list--empty");

  const title = "Stainless steel housing ".repeat(9).slice(0, 200);
  const { id } = await createMaterial(plant, {
    code: title,
    name: title,
    location: title,
    openingStock: 1_000_000_000,
  });
  const order = await plant.lead.post<{ id: string }>("/sales-orders", {
    number: title,
    customer: title,
    itemCode: title,
    quantity: 1_000_000_000,
    dueDate: getDate(-2),
  });
  const pathsByName = {
    "stock/materials": "/materials",
    "stock/material": `/materials/${id}`,
    "stock/material-book": `/materials/${id}/book`,
    "orders/list": "/orders",
    "orders/order": `/orders/${order.id}`,
  };
  for (let index = 0; index < 22; index++) {
    await createMaterial(plant, {
      code: `VALVE-HOUSING-DN${index}`,
      name: title.slice(0, 10 + 4 * index),
      location: "Rack B-04",
    });
  }
  await openPath(page, "/materials");
  await findText(page, "23 materials").waitFor();
  await saveLabels(page, "stock/labels--long");

  await page.setViewportSize({ width: 320, height: 640 });
  for (const [name, path] of Object.entries(pathsByName)) {
    await openPath(page, path);
    await findText(page, title).first().waitFor();
    await capture(page, `${name}--long`);
  }
});

test("form that the role may not use", async ({ openDemo }) => {
  await capture(await openDemo("member", "/materials/new"), "stock/new-material--not-allowed");
});
