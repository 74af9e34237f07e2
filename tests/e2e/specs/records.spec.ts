import type { QualityRecord, QualityRecordPage } from "@/api/generated/endpoints";
import { expect, test } from "../support/fixtures";
import {
  findButton,
  findField,
  findText,
  openPath,
  pickDate,
  pickOption,
  pressButton,
  pressMenuAction,
  pressTab,
} from "../support/phone";
import { getDate, type Plant } from "../support/plant";
import { createRecord, createTemplate } from "../support/records";

async function listRecords(plant: Plant) {
  return (await plant.member.get<QualityRecordPage>("/quality-records")).items;
}

test("acceptance 5: 12 in a field with max 10 is flagged, and the head receives a review request", async ({
  plant,
  openPhone,
}) => {
  await createTemplate(plant);
  const page = await openPhone(plant.member, "/records");
  await pressButton(page, "Enter a record");
  await pressButton(page, /^Final inspection/);

  await findField(page, "Gap").fill("12");
  await expect(findText(page, "2 mm above the limit. Mira will be asked to review.")).toBeVisible();
  await pressButton(page, "Save record");
  await pressButton(page, "Save anyway");

  await expect(findButton(page, /^Gap 12 mm.*Out of spec/)).toBeVisible();
  const headPage = await openPhone(plant.head);
  await pressTab(headPage, "Messages");
  await expect(findText(headPage, /Review request/)).toBeVisible();
  await pressButton(headPage, /Gap 12 mm \(Final inspection\)/);
  await expect(findButton(headPage, "Review record")).toBeVisible();
});

test("the head records a disposition with a comment", async ({ plant, openPhone }) => {
  const template = await createTemplate(plant);
  const { id } = await createRecord(plant, { outputId: template.id, values: { gap: 12 } });
  const page = await openPhone(plant.head, `/records/${id}`);

  await pressButton(page, "Review record");
  await page.getByRole("radio", { name: "Rework" }).click();
  await findField(page, "Comment").fill("Grind the batch again");
  await pressButton(page, "Save review");

  await expect(findButton(page, "Review record")).toBeHidden();
  await expect(findText(page, "Rework")).toBeVisible();
  expect((await plant.head.get<QualityRecord>(`/quality-records/${id}`)).review).toMatchObject({
    disposition: "rework",
    comment: "Grind the batch again",
  });
});

test("a voided record is entered again from its own values", async ({ plant, openPhone }) => {
  const { id: outputId } = await createTemplate(plant);
  const { id } = await createRecord(plant, { outputId, lot: "2710", values: { gap: 9.5 } });
  const page = await openPhone(plant.member, `/records/${id}`);
  await pressMenuAction(page, "Void record");
  await findField(page, "Reason").fill("Wrong lot");
  await pressButton(page, "Void record");

  await pressButton(page, "Enter again");
  await expect(findField(page, "Gap")).toHaveValue("9.5");
  await findField(page, "Lot").fill("2701");
  await pressButton(page, "Save record");

  await expect(findButton(page, /^Gap 9.5 mm.*Lot 2701.*In spec/)).toBeVisible();
  await expect(findButton(page, /^Gap 9.5 mm.*Lot 2710.*Voided/)).toBeVisible();
});

test("a record entered offline arrives once", async ({ plant, openPhone }) => {
  await createTemplate(plant);
  const page = await openPhone(plant.member, "/records");
  await pressButton(page, "Enter a record");
  await expect(findText(page, "Final inspection")).toBeVisible();
  await page.context().setOffline(true);

  await pressButton(page, /^Final inspection/);
  await findField(page, "Gap").fill("9,5");
  await pressButton(page, "Save record");
  await expect(findButton(page, /^Gap 9.5 mm.*Waiting/)).toBeVisible();
  await page.context().setOffline(false);

  await expect(findButton(page, /^Gap 9.5 mm.*In spec/)).toBeVisible({ timeout: 60_000 });
  expect(await listRecords(plant)).toHaveLength(1);
});

test("a refused entry is corrected on the version and with the time of its capture", async ({
  plant,
  openPhone,
}) => {
  const template = await createTemplate(plant);
  const page = await openPhone(plant.member, `/outputs/${template.id}/record`);
  await findField(page, "Gap").fill("9");
  await page.context().setOffline(true);
  await pressButton(page, "Save record");
  await expect(findButton(page, /^Gap 9 mm.*Waiting/)).toBeVisible();
  const latestCaptureTime = Date.now();
  await plant.lead.patch(`/outputs/${template.id}`, {
    version: template.version,
    templateFields: [{ label: "Width", type: "number" }],
  });
  await page.route("**/quality-records", (route) =>
    route.fulfill({
      status: 400,
      json: { code: "validation_failed", message: "Check this record." },
      headers: { "Access-Control-Allow-Origin": "*" },
    }),
  );
  await page.context().setOffline(false);
  await findButton(page, /^Gap 9 mm.*Needs attention/).click({ timeout: 60_000 });
  await page.unrouteAll();

  await pressButton(page, "Correct");
  await expect(findField(page, "Gap")).toHaveValue("9");
  await findField(page, "Gap").fill("8");
  await pressButton(page, "Save record");

  await expect
    .poll(() => listRecords(plant))
    .toMatchObject([{ headline: "Gap 8 mm", templateVersion: 1 }]);
  const [record] = await listRecords(plant);
  expect(Date.parse(record?.enteredAt ?? "")).toBeLessThanOrEqual(latestCaptureTime);
});

test("the next record keeps the lot and starts with blank readings", async ({
  plant,
  openPhone,
}) => {
  const template = await createTemplate(plant, {
    templateFields: [{ label: "Gap", type: "number", max: 10, subgroupSize: 2 }],
  });
  const page = await openPhone(plant.member, `/outputs/${template.id}/record`);
  await findField(page, "Lot").fill("2701-B");
  await findField(page, "Gap, reading 1").fill("8");
  await findField(page, "Gap, reading 2").fill("9");
  await pressButton(page, "Save record");
  await expect(findText(page, "Gap 8 to 9")).toBeVisible();

  await pressButton(page, /^Enter another/);

  await expect(findField(page, "Lot")).toHaveValue("2701-B");
  await expect(findField(page, "Gap, reading 1")).toHaveValue("");
});

test("correcting a subgroup focuses its out-of-spec reading", async ({ plant, openPhone }) => {
  const template = await createTemplate(plant, {
    templateFields: [{ label: "Gap", type: "number", max: 10, subgroupSize: 2 }],
  });
  const page = await openPhone(plant.member, `/outputs/${template.id}/record`);
  await findField(page, "Gap, reading 1").fill("8");
  await findField(page, "Gap, reading 2").fill("90");
  await pressButton(page, "Save record");

  await pressButton(page, "Correct");

  await expect(findField(page, "Gap, reading 2")).toBeFocused();
});

test("a template keeps its draft across a restart", async ({ plant, openPhone }) => {
  const template = await createTemplate(plant);
  const page = await openPhone(plant.member, `/outputs/${template.id}/record`);
  await findField(page, "Gap").fill("7,25");
  await page.waitForFunction(() => Object.values(localStorage).join().includes('"7,25"'));

  await openPath(page, "/records/new");
  await pressButton(page, /^Final inspection.*Draft/);

  await expect(findField(page, "Gap")).toHaveValue("7,25");
});

test("the list is filtered by lot, template, date and verdict", async ({ plant, openPhone }) => {
  const { id: outputId } = await createTemplate(plant);
  await createRecord(plant, { outputId, lot: "A", values: { gap: 1 } });
  await createRecord(plant, { outputId, lot: "A", values: { gap: 12 } });
  await createRecord(plant, { outputId, lot: "B", values: { gap: 13 } });
  const page = await openPhone(plant.member, "/records");

  await pressButton(page, "Filter records");
  await findField(page, "Lot").fill("a");
  await pickOption(page, "Template", "Final inspection");
  await pickDate(page, "From", getDate(-1));
  await page.getByRole("radio", { name: "Out of spec" }).click();
  await pressButton(page, "Show records");

  await expect(findText(page, /^Gap \d+ mm$/)).toHaveText(["Gap 12 mm"]);
});

test("clearing the filter lists every record", async ({ plant, openPhone }) => {
  const { id: outputId } = await createTemplate(plant);
  await createRecord(plant, { outputId, lot: "A", values: { gap: 12 } });
  await createRecord(plant, { outputId, lot: "B", values: { gap: 1 } });
  const page = await openPhone(plant.member, "/records?lot=A&verdict=out_of_spec");

  await pressButton(page, "Clear");

  await expect(findText(page, /^Gap \d+ mm$/)).toHaveCount(2);
});
