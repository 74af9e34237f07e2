import { test as plantTest } from "../support/fixtures";
import { findField, openPath, pressButton, pressMenuAction, pressTab } from "../support/phone";
import { createTemplate } from "../support/records";
import { capture, captureStates, test } from "../support/screenshots";

test("outputs", async ({ openDemo }) => {
  const page = await openDemo("lead", "/outputs");
  await captureStates(page, "outputs/list");

  await pressButton(page, /^Housing final inspection/);
  await captureStates(page, "outputs/detail");
  await pressMenuAction(page, "Archive");
  await capture(page, "outputs/detail--archive");
  await pressButton(page, "Cancel");

  await pressButton(page, "Edit fields");
  await captureStates(page, "outputs/edit");
  await pressButton(page, /^Bore diameter/);
  await capture(page, "outputs/edit--field");

  await openPath(page, "/outputs");
  await pressButton(page, /^Housing drawing/);
  await capture(page, "outputs/detail--document");
  await pressButton(page, "Back");
  await pressTab(page, "Archived");
  await pressButton(page, /^Prototype first article/);
  await capture(page, "outputs/detail--archived");
});

test("new output", async ({ openDemo }) => {
  const page = await openDemo("lead", "/outputs/new");
  await pressButton(page, /^Project: /);
  await capture(page, "outputs/new--projects");
  await pressButton(page, "Close");

  await page.setViewportSize({ width: 320, height: 640 });
  await pressButton(page, "Add field");
  await findField(page, "Unit").fill("mm");
  await capture(page, "outputs/new--field-narrow");
});

plantTest("outputs of an empty plant and with long titles", async ({ plant, openPhone }) => {
  const page = await openPhone(plant.lead, "/outputs");
  await capture(page, "outputs/list--empty");
  await pressTab(page, "Documents");
  await capture(page, "outputs/list--no-match");

  const title = "Concentricity of the inner sealing face ".repeat(5);
  const { id } = await createTemplate(plant, {
    title,
    templateFields: [{ label: title, type: "number", min: 5 }],
  });
  await openPath(page, `/outputs/${id}`);
  await capture(page, "outputs/detail--long");
});
