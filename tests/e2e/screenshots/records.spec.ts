import { test as plantTest } from "../support/fixtures";
import {
  findField,
  findText,
  openPath,
  pressButton,
  pressMenuAction,
  pressTab,
} from "../support/phone";
import { createRecord, createTemplate } from "../support/records";
import { capture, captureStates, test } from "../support/screenshots";

test("record list", async ({ openDemo }) => {
  const page = await openDemo("head", "/records");
  await captureStates(page, "records/list");

  await pressButton(page, "Filter records");
  await capture(page, "records/list--filter");
  await findField(page, "Lot").fill("unknown");
  await pressButton(page, "Show records");
  await capture(page, "records/list--no-match");
});

test("record detail", async ({ openDemo }) => {
  const page = await openDemo("head", "/records?awaitingReview=true");
  await pressButton(page, /^Bore diameter 12.08/);
  await captureStates(page, "records/detail");

  await pressButton(page, "Review record");
  await page.getByRole("radio", { name: "Rework" }).click();
  await capture(page, "records/detail--review");
  await pressButton(page, "Close");
  await pressButton(page, "Discard");
  await pressMenuAction(page, "Void record");
  await capture(page, "records/detail--void");

  await openPath(page, "/records");
  await pressTab(page, "Out of spec");
  await capture(page, "records/list--out-of-spec");
  await pressButton(page, /^Leak rate 0.55/);
  await capture(page, "records/detail--reviewed");
  await pressButton(page, "Back");
  await pressButton(page, /^Shaft diameter 7.962/);
  await capture(page, "records/detail--subgroup");

  await openPath(page, "/records?verdict=voided");
  await pressButton(page, /^Bore diameter/);
  await capture(page, "records/detail--voided");
  await pressButton(page, "Enter again");
  await capture(page, "records/entry--again");
});

test("record entry", async ({ openDemo }) => {
  const page = await openDemo("member", "/records/new");
  await captureStates(page, "records/templates");

  await pressButton(page, /^Housing final inspection/);
  await findField(page, "Lot").fill("2701-B");
  await findField(page, "Bore diameter").fill("12.08");
  await findField(page, "Surface roughness").fill("0.9");
  await page.getByRole("radio", { name: "Yes" }).click();
  await pressButton(page, "Save record");
  await findText(page, "1 value is out of spec").waitFor();
  await capture(page, "records/entry--out-of-spec");
  await pressButton(page, "Correct");
  await findField(page, "Lot").click();
  await findField(page, "Lot").blur();
  await captureStates(page, "records/entry");

  await openPath(page, "/records/new");
  await pressButton(page, /^Shaft turning check/);
  for (const [index, text] of ["8.004", "7.996", "8.041"].entries()) {
    await findField(page, `Shaft diameter, reading ${index + 1}`).fill(text);
  }
  await capture(page, "records/entry--subgroup");
  await pressButton(page, "Save record");
  await page.setViewportSize({ width: 320, height: 640 });
  await findText(page, "Enter all 5 readings.").last().scrollIntoViewIfNeeded();
  await capture(page, "records/entry--errors-narrow");
});

plantTest("records of an empty plant and with long titles", async ({ plant, openPhone }) => {
  const page = await openPhone(plant.head, "/records");
  await capture(page, "records/list--empty");
  await pressButton(page, "Enter a record");
  await capture(page, "records/templates--empty");

  const title = "Concentricity of the inner sealing face ".repeat(5);
  const { id: outputId } = await createTemplate(plant, {
    title,
    templateFields: [{ key: "gap", label: title, type: "number", unit: "µm", min: 5 }],
  });
  const record = await createRecord(plant, { outputId, lot: title, values: { gap: 4 } });
  await page.setViewportSize({ width: 320, height: 640 });
  await openPath(page, `/records/${record.id}`);
  await capture(page, "records/detail--long");
  await openPath(page, `/outputs/${outputId}/record`);
  await findField(page, title.trim()).fill("6");
  await capture(page, "records/entry--long");
  await page.context().setOffline(true);
  await pressButton(page, "Save record");
  await page.getByRole("button", { name: /^Enter another/ }).waitFor();
  await capture(page, "records/list--long-waiting");
});
