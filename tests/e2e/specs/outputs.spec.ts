import type { Output, OutputPage } from "@/api/generated/endpoints";
import { expect, test } from "../support/fixtures";
import {
  findButton,
  findField,
  findText,
  openPath,
  pickOption,
  pressButton,
  pressMenuAction,
} from "../support/phone";
import { createProject } from "../support/planning";
import { createRecord, createTemplate } from "../support/records";

test("a lead creates a template with a number field and a question", async ({
  plant,
  openPhone,
}) => {
  await createProject(plant.lead);
  const page = await openPhone(plant.lead, "/outputs");
  await pressButton(page, "New output");
  await pickOption(page, "Project", "Valve housing V2");
  await findField(page, "Title").fill("Final inspection");

  await pressButton(page, "Add field");
  await findField(page, "Label").fill("Gap");
  await findField(page, "Minimum").fill("0");
  await findField(page, "Maximum").fill("2,5");
  await findField(page, "Unit").fill("mm");
  await pickOption(page, "Readings per record", "3 readings");
  await pressButton(page, "Add field");
  await expect(findText(page, "New field")).toBeVisible();
  await findField(page, "Label").fill("Sealed");
  await page.getByRole("radio", { name: "Yes/No" }).last().click();
  await pressButton(page, "Create output");

  await expect(findText(page, "Fields · Version 1")).toBeVisible();
  const { items } = await plant.lead.get<OutputPage>("/outputs");
  expect(items[0]?.templateFields).toMatchObject([
    { label: "Gap", type: "number", required: true, unit: "mm", min: 0, max: 2.5, subgroupSize: 3 },
    { label: "Sealed", type: "bool", required: true, expectedAnswer: true },
  ]);
});

test("a new template starts with one blank field", async ({ plant, openPhone }) => {
  const page = await openPhone(plant.lead, "/records/new");

  await pressButton(page, "New template");

  await expect(findField(page, "Label")).toHaveValue("");
});

test("a tighter limit creates version 2, and an earlier record stays in spec", async ({
  plant,
  openPhone,
}) => {
  const template = await createTemplate(plant);
  const record = await createRecord(plant, { outputId: template.id, values: { gap: 9 } });
  const page = await openPhone(plant.lead, `/outputs/${template.id}`);

  await pressButton(page, "Edit fields");
  await pressButton(page, /^Gap/);
  await findField(page, "Maximum").fill("8");
  await pressButton(page, "Save changes");

  await expect(findText(page, "Fields · Version 2")).toBeVisible();
  await expect(findText(page, "At most 8 mm")).toBeVisible();
  await openPath(page, `/records/${record.id}`);
  await expect(findText(page, "In spec")).toBeVisible();
  await expect(findText(page, /^Judged against version 1/)).toBeVisible();
});

test("reordered and remaining fields keep their keys and limits", async ({ plant, openPhone }) => {
  const { id } = await createTemplate(plant, {
    templateFields: [
      { label: "Length", type: "number", max: 1 },
      { label: "Width", type: "number", max: 2 },
      { label: "Height", type: "number", max: 3 },
    ],
  });
  const page = await openPhone(plant.lead, `/outputs/${id}`);
  await pressButton(page, "Edit fields");

  await pressButton(page, /^Length/);
  await pressButton(page, "Remove field");
  await page.getByRole("dialog").getByRole("button", { name: "Remove field" }).click();
  await pressButton(page, /^Height/);
  await pressButton(page, "Move up");
  await pressButton(page, "Save changes");

  await expect(findText(page, "Fields · Version 2")).toBeVisible();
  expect((await plant.lead.get<Output>(`/outputs/${id}`)).templateFields).toMatchObject([
    { key: "height", label: "Height", max: 3 },
    { key: "width", label: "Width", max: 2 },
  ]);
});

test("a collapsed field with an invalid limit expands to show its error", async ({
  plant,
  openPhone,
}) => {
  const { id } = await createTemplate(plant);
  const page = await openPhone(plant.lead, `/outputs/${id}/edit`);
  await pressButton(page, /^Gap/);
  await findField(page, "Minimum").fill("11");
  await pressButton(page, /^Gap/);

  await pressButton(page, "Save changes");

  await expect(findText(page, "The maximum must not be below the minimum.")).toBeVisible();
  await expect(findField(page, "Minimum")).toHaveValue("11");
});

test("an archived template offers restoring instead of entry", async ({ plant, openPhone }) => {
  const { id } = await createTemplate(plant);
  const page = await openPhone(plant.lead, `/outputs/${id}`);

  await pressMenuAction(page, "Archive");
  await pressButton(page, "Archive");

  await expect(findButton(page, "Restore output")).toBeVisible();
  await expect(findButton(page, "Enter a record")).toBeHidden();
});

test("a member may enter a record but not edit the template", async ({ plant, openPhone }) => {
  const { id } = await createTemplate(plant);
  const page = await openPhone(plant.member, `/outputs/${id}`);

  await expect(findButton(page, "Enter a record")).toBeVisible();
  await expect(findButton(page, "Edit fields")).toBeHidden();
  await expect(findButton(page, "More actions")).toBeHidden();
});
