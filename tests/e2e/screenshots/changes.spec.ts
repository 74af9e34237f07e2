import type { Change } from "@/api/generated/endpoints";
import { test as emptyPlantTest } from "../support/fixtures";
import { openPath, pickOption, pressButton } from "../support/phone";
import { capture, captureStates, captureWholeScreen, test } from "../support/screenshots";

test("change list", async ({ openDemo }) => {
  const page = await openDemo("head", "/changes");
  await captureStates(page, "changes/list");

  await pressButton(page, "State: All");
  await capture(page, "changes/list--state-filter");
  await page.getByRole("radio", { name: "Closed" }).click();
  await pickOption(page, "Type", "Material");
  await capture(page, "changes/list--no-match");

  await openPath(page, "/changes/new");
  await pressButton(page, "Save as draft");
  await capture(page, "changes/new--errors");
});

test("change in review", async ({ openDemo }) => {
  const page = await openDemo("head", "/changes");
  await pressButton(page, /^New coolant supplier/);
  await captureStates(page, "changes/change");

  await pressButton(page, "Approve");
  await capture(page, "changes/change--approve");
  await pressButton(page, "Close");
  await pressButton(page, "Reject");
  await capture(page, "changes/change--reject");
  await pressButton(page, "Close");
  await pressButton(page, /All changes of this product/);
  await capture(page, "changes/list--product");

  await pressButton(page, /^Gauge every tenth housing/);
  await capture(page, "changes/change--rejected");
});

test("implemented change", async ({ openDemo }) => {
  const page = await openDemo("manager", "/changes");
  await pressButton(page, /^Fit O-rings/);
  await captureWholeScreen(page, "changes/change--implemented");

  await pressButton(page, "Edit change point");
  await captureStates(page, "changes/change-point");
});

test("draft change", async ({ openDemo }) => {
  const page = await openDemo("manager", "/changes");
  await pressButton(page, /^Deburr shafts/);
  await capture(page, "changes/change--draft");

  await pressButton(page, "Edit change");
  await captureStates(page, "changes/edit");
});

emptyPlantTest("no changes, and long text", async ({ plant, openPhone }) => {
  const page = await openPhone(plant.member, "/changes");
  await capture(page, "changes/list--empty");

  const text = "Replace the six-flute carbide reamer ".repeat(6).slice(0, 200);
  await plant.member.post<Change>("/changes", {
    title: text,
    type: "process",
    productRef: text,
    element: text,
    checklistTitles: [text, "Setup sheet"],
  });
  await page.setViewportSize({ width: 320, height: 640 });
  await pressButton(page, /^Replace the/);
  await captureWholeScreen(page, "changes/change--long");
  await pressButton(page, "Edit related elements");
  await captureWholeScreen(page, "changes/edit--long");
  await openPath(page, "/changes");
  await capture(page, "changes/list--long");
});
