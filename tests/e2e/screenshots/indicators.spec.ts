import { randomUUID } from "node:crypto";
import type { Indicator } from "@/api/generated/endpoints";
import { test as plantTest } from "../support/fixtures";
import { findField, findText, openPath, pressButton, pressMenuAction } from "../support/phone";
import { capture, captureStates, test } from "../support/screenshots";

test("indicator list", async ({ openDemo }) => {
  const page = await openDemo("manager", "/indicators");
  await captureStates(page, "indicators/list");

  await pressButton(page, "Search");
  await page.getByRole("searchbox").fill("paint");
  await page.getByText("No matches").waitFor();
  await capture(page, "indicators/list--no-match");
});

test("indicator detail", async ({ openDemo }) => {
  const page = await openDemo("head", "/indicators");
  await pressButton(page, /^Scrap rate/);
  await captureStates(page, "indicators/detail");

  await pressMenuAction(page, "Delete indicator");
  await capture(page, "indicators/detail--delete");
  await pressButton(page, "Cancel");
  await pressButton(page, "See all actuals");
  await captureStates(page, "indicators/actuals");
});

test("actual entry", async ({ openDemo }) => {
  const page = await openDemo("member", "/indicators");
  await pressButton(page, /^Scrap rate/);
  await pressButton(page, "Add actual");
  await findField(page, "Actual").fill("5.4");
  await capture(page, "indicators/actual--entered");

  await pressButton(page, /^Period: /);
  await capture(page, "indicators/actual--period");
  await page.getByRole("radio", { name: "Already entered: 6%" }).click();
  await pressButton(page, "Save actual");
  await page.getByText(/^Replace the actual/).waitFor();
  await capture(page, "indicators/actual--replace");

  await page.context().setOffline(true);
  await pressButton(page, "Replace");
  await findText(page, "Waiting to send").waitFor();
  await capture(page, "indicators/detail--waiting");
});

test("indicator charts", async ({ openDemo }) => {
  const page = await openDemo("manager", "/indicators");
  const charts = {
    "0-values": /^Drawings right first time/,
    "1-value": /^Leak test failures/,
    constant: /^Safety incidents/,
    negative: /^Tooling cost variance/,
    missing: /^On-time delivery/,
    quarters: /^Customer complaints/,
  };
  for (const [name, row] of Object.entries(charts)) {
    await pressButton(page, row);
    await capture(page, `indicators/chart--${name}`);
    await pressButton(page, "Back");
  }

  await pressButton(page, /^First-pass yield/);
  await page.getByRole("radio", { name: "36 months" }).click();
  await page.getByRole("img", { name: /^Actuals against target/ }).click();
  await capture(page, "indicators/chart--36-values");
});

plantTest("indicators with no and long content", async ({ plant, openPhone }) => {
  const page = await openPhone(plant.head, "/indicators");
  await capture(page, "indicators/list--empty");

  const { id, series } = await plant.head.post<Indicator>("/indicators", {
    name: "Cost of scrap and rework on the valve housing line ".repeat(4).slice(0, 200),
    unit: "euros per month",
    target: 1_500_000,
    direction: "lower",
  });
  for (const [index, { periodKey }] of series.entries()) {
    if (index === 3) await plant.head.patch(`/indicators/${id}`, { version: 1, target: 1_100_000 });
    const actual = { clientId: randomUUID(), periodKey, value: 1_600_000.25 - index * 90_000 };
    await plant.head.post(`/indicators/${id}/actuals`, actual);
  }
  const overdue = await plant.head.post<Indicator>("/indicators", {
    name: "Audit findings",
    target: 3,
    direction: "lower",
  });
  await plant.head.post(`/indicators/${overdue.id}/actuals`, {
    clientId: randomUUID(),
    periodKey: series[0]?.periodKey,
    value: 2,
  });
  await page.reload();
  await findText(page, "Missed").waitFor();
  await capture(page, "indicators/list--long-title");
  await openPath(page, `/indicators/${id}`);
  await capture(page, "indicators/detail--long-title");
});
