import { randomUUID } from "node:crypto";
import type { Page } from "@playwright/test";
import type { Indicator, IndicatorActualPage } from "@/api/generated/endpoints";
import { colors } from "@/theme/tokens";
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
import type { Plant } from "../support/plant";

/** Returns the key and the label of a month, monthOffset months from now. */
function getMonth(monthOffset: number) {
  const now = new Date();
  const start = new Date(Date.UTC(now.getUTCFullYear(), now.getUTCMonth() + monthOffset));
  return {
    key: start.toISOString().slice(0, 7),
    label: start.toLocaleDateString("en-GB", { month: "long", year: "numeric", timeZone: "UTC" }),
  };
}

const lastMonth = getMonth(-1);

/** Creates "Scrap rate", at most 5%, with actuals that end with the last month. */
async function createScrapRate(plant: Plant, values: number[] = []) {
  const input = { name: "Scrap rate", unit: "%", target: 5, direction: "lower" };
  const { id } = await plant.head.post<Indicator>("/indicators", input);
  for (const [index, value] of values.entries()) {
    const periodKey = getMonth(index - values.length).key;
    await plant.head.post(`/indicators/${id}/actuals`, {
      clientId: randomUUID(),
      periodKey,
      value,
    });
  }
  return `/indicators/${id}`;
}

async function listValues(plant: Plant, path: string) {
  const { items } = await plant.head.get<IndicatorActualPage>(`${path}/actuals`);
  return items.map((actual) => actual.value);
}

async function enterActual(page: Page, periodLabel: string, value: string) {
  await pressButton(page, "Add actual");
  await pickOption(page, "Period", periodLabel);
  await findField(page, "Actual").fill(value);
  await pressButton(page, "Save actual");
}

function findChart(page: Page) {
  return page.getByRole("img", { name: /^Actuals against target/ });
}

test("acceptance 6: an actual of 6 against a lower-is-better target of 5 shows red", async ({
  plant,
  openPhone,
}) => {
  const page = await openPhone(plant.head);
  await pressTab(page, "Do");
  await pressButton(page, /^Indicators/);
  await pressButton(page, "New indicator");
  await findField(page, "Name").fill("Scrap rate");
  await findField(page, "Target").fill("5");
  await page.getByRole("radio", { name: "Lower" }).click();
  await pressButton(page, "Create indicator");

  await pressButton(page, "Add actual");
  await findField(page, "Actual").fill("6");
  await pressButton(page, "Save actual");

  await expect(findText(page, "Missed by 1")).toBeVisible();
  await expect(findChart(page)).toHaveAccessibleName(new RegExp(`${lastMonth.label}: 6, Missed`));
  await expect(findChart(page).locator(`rect[fill="${colors["danger-strong"]}"]`)).toHaveCount(1);
  await expect(findChart(page).locator(`rect[fill="${colors["control-border"]}"]`)).toHaveCount(5);
});

test("a second actual replaces the first only after the question", async ({ plant, openPhone }) => {
  const path = await createScrapRate(plant, [6]);
  const page = await openPhone(plant.member, path);

  await enterActual(page, lastMonth.label, "4,5");
  await expect(findText(page, `Replace the actual for ${lastMonth.label}?`)).toBeVisible();
  await pressButton(page, "Cancel");
  expect(await listValues(plant, path)).toEqual([6]);
  await pressButton(page, "Save actual");
  await pressButton(page, "Replace");

  await expect(findButton(page, new RegExp(`^${lastMonth.label}.*4.5%.*Met`))).toBeVisible();
  expect(await listValues(plant, path)).toEqual([4.5]);
});

test("offline, the question comes from the catalogue and the replacement is sent later", async ({
  plant,
  openPhone,
}) => {
  const path = await createScrapRate(plant, [6]);
  const page = await openPhone(plant.member, "/indicators");
  await expect(findText(page, "Scrap rate")).toBeVisible();
  await page.context().setOffline(true);
  await pressButton(page, /^Scrap rate/);
  await expect(findText(page, /^Offline/)).toBeVisible();

  await enterActual(page, lastMonth.label, "0");
  await expect(findText(page, /already has an actual of 6%/)).toBeVisible();
  await pressButton(page, "Replace");
  await expect(findText(page, "Waiting to send")).toBeVisible();
  await page.context().setOffline(false);

  await expect.poll(() => listValues(plant, path), { timeout: 45_000 }).toEqual([0]);
});

test("touching a missed period offers a topic for that period", async ({ plant, openPhone }) => {
  const path = await createScrapRate(plant, [7.5, 4, 4, 4, 4, 5]);
  const page = await openPhone(plant.member, path);
  await expect(findChart(page)).toBeVisible();
  await expect(findButton(page, "Start an improvement topic")).toHaveCount(0);

  await findChart(page).click({ position: { x: 30, y: 100 } });

  await expect(findText(page, "Missed by 2.5")).toBeVisible();
  await pressButton(page, "Start an improvement topic");
  await expect(page).toHaveURL(new RegExp(`/topics/new.*sourceKey=${getMonth(-6).key}`));
});

test("the list names a finished period that has no actual", async ({ plant, openPhone }) => {
  const path = await createScrapRate(plant);
  await plant.head.post(`${path}/actuals`, {
    clientId: randomUUID(),
    periodKey: getMonth(-2).key,
    value: 4,
  });

  const page = await openPhone(plant.member, "/indicators");

  await expect(findText(page, `${lastMonth.label.split(" ")[0]} not entered`)).toBeVisible();
});

test("a new target does not change a past verdict", async ({ plant, openPhone }) => {
  const page = await openPhone(plant.head, await createScrapRate(plant, [6]));

  await pressMenuAction(page, "Edit indicator");
  await findField(page, "Target").fill("7");
  await pressButton(page, "Save changes");

  await expect(findText(page, `${lastMonth.label} · Target then 5%`)).toBeVisible();
  await expect(findText(page, "Missed by 1")).toBeVisible();
});
