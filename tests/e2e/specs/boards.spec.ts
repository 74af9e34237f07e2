import type { Page } from "@playwright/test";
import type { Board, BoardValuePage } from "@/api/generated/endpoints";
import { expect, test } from "../support/fixtures";
import {
  findButton,
  findField,
  findText,
  pressButton,
  pressMenuAction,
  pressTab,
} from "../support/phone";

const lineInput = { name: "Line 1", unit: "pcs", amberThreshold: 380, redThreshold: 320 };

async function enterValue(page: Page, value: string) {
  await pressButton(page, "Enter value");
  await findField(page, "Value").fill(value);
  await pressButton(page, "Save value");
}

test("a value entered offline on an unopened board is sent once", async ({ plant, openPhone }) => {
  const { id } = await plant.head.post<Board>("/boards", lineInput);
  const page = await openPhone(plant.member);
  await pressTab(page, "Do");
  await expect(findText(page, "Line 1")).toBeVisible();
  await page.context().setOffline(true);

  await pressButton(page, /^Line 1/);
  await enterValue(page, "350");
  await expect(findText(page, "Waiting to send")).toBeVisible();
  await page.context().setOffline(false);

  await expect(page.getByRole("img", { name: /one value: 350 pcs · Amber/ })).toBeVisible({
    timeout: 45_000,
  });
  const { items } = await plant.head.get<BoardValuePage>(`/boards/${id}/values`);
  expect(items.map((item) => item.value)).toEqual([350]);
});

test("a second phone sees a new value without a refresh", async ({ plant, openPhone }) => {
  const { id } = await plant.head.post<Board>("/boards", lineInput);
  const headPage = await openPhone(plant.head, "/boards");
  const memberPage = await openPhone(plant.member, `/boards/${id}`);
  await expect(findText(headPage, "No value yet")).toBeVisible();

  await enterValue(memberPage, "268");

  await expect(findButton(headPage, /^Line 1.*Red.*268 pcs/)).toBeVisible();
  await expect(findButton(memberPage, "Start an improvement topic")).toBeVisible();
});

test("a board whose thresholds are removed asks for the colour", async ({ plant, openPhone }) => {
  const { id } = await plant.head.post<Board>("/boards", lineInput);
  const page = await openPhone(plant.head, `/boards/${id}`);
  await pressMenuAction(page, "Edit board");
  await findField(page, "Amber below").fill("");
  await findField(page, "Red below").fill("");
  await pressButton(page, "Save changes");
  await expect(findText(page, /^This board has no thresholds/)).toBeVisible();

  await enterValue(page, "0");
  await expect(findText(page, "This is required.")).toBeVisible();
  await page.getByRole("radio", { name: "Amber" }).click();
  await pressButton(page, "Save value");

  await expect(page.getByRole("img", { name: /one value: 0 pcs · Amber/ })).toBeVisible();
});

test("a head creates a board", async ({ plant, openPhone }) => {
  const page = await openPhone(plant.head, "/boards");
  await pressButton(page, "New board");
  await findField(page, "Name").fill("Downtime");
  await page.getByRole("radio", { name: "Lower" }).click();
  await findField(page, "Red above").fill("45");
  await pressButton(page, "Create board");
  await expect(findText(page, "Above 45")).toBeVisible();
});

test("a head deletes a board", async ({ plant, openPhone }) => {
  await plant.head.post("/boards", lineInput);
  const page = await openPhone(plant.head, "/boards");
  await pressButton(page, /^Line 1/);

  await pressMenuAction(page, "Delete board");
  await pressButton(page, "Delete");

  await expect(findText(page, "No boards yet")).toBeVisible();
});
