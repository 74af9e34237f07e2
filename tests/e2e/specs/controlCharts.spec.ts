import type { ControlChart } from "@/api/generated/endpoints";
import { openCapabilityReport, tapChart } from "../support/controlChart";
import { expect, test } from "../support/fixtures";
import {
  findButton,
  findField,
  findStep,
  findText,
  pickOption,
  pressButton,
  pressTab,
} from "../support/phone";
import { boreField, enterReadings, stableReadings } from "../support/readings";
import { createRecord, createTemplate } from "../support/records";

const driftingReadings = [12.004, 12.015, 12.026, 12.037, 12.044, 12.049];

test("a drifting series goes from its message to a topic that closes on evidence", async ({
  plant,
  openPhone,
}) => {
  const output = await createTemplate(plant, { templateFields: [boreField] });
  await enterReadings(plant, output, stableReadings);
  const lead = await openPhone(plant.lead, `/outputs/${output.id}/chart`);
  await expect(findText(lead, "Process is stable")).toBeVisible();
  await pressButton(lead, /^Control limits/);
  await pressButton(lead, "Fix limits");
  await expect(findText(lead, /^Limits fixed from 30 readings/)).toBeVisible();

  await enterReadings(plant, output, driftingReadings);
  const head = await openPhone(plant.head, "/messages");
  await pressButton(head, /Bore diameter in Final inspection: a point is above the control limit/);
  await expect(findText(head, "Process is drifting")).toBeVisible();
  await expect(findButton(head, /^Rising steadily/)).toBeVisible();

  await pressButton(head, "Start an improvement topic");
  await findField(head, "Title").fill("Bores drift upward");
  await pressButton(head, "Create topic");
  await pressButton(head, "Start work");
  await expect(findStep(head, "In progress")).toBeVisible();
  const tasks = { Containment: "Sort lot 2701-B", Corrective: "Replace the reamer" };
  for (const [type, title] of Object.entries(tasks)) {
    await pressButton(head, "Add task");
    await findField(head, "Task").fill(title);
    await pickOption(head, "Type", type);
    await pressButton(head, "Add task");
    await head.getByRole("checkbox", { name: title }).click();
    await expect(head.getByRole("checkbox", { name: title })).toBeChecked();
  }

  await enterReadings(plant, output, stableReadings, "2702-A");
  await pressButton(head, "Submit to Victor for review");
  const manager = await openPhone(plant.manager, "/topics");
  await pressButton(manager, /Bores drift upward/);
  await pressButton(manager, "Close topic");
  await manager.getByRole("radio", { name: "Effective", exact: true }).click();
  await pressButton(manager, "Confirm and close");

  await expect(findText(manager, "The fix was effective")).toBeVisible();
  await expect(findText(manager, /^Ppk before ?0\.97$/)).toBeVisible();
  await expect(findText(manager, /^Ppk after ?1\.75$/)).toBeVisible();
  await expect(findText(manager, /36 values before the fix and 30 after/)).toBeVisible();
  await expect(findText(lead, "No recent signals")).toBeVisible();
  await expect(findButton(lead, /Bores drift upward.*Effective/)).toBeVisible();
});

test("tapping a point shows its value and opens its record", async ({ plant, openPhone }) => {
  const output = await createTemplate(plant, { templateFields: [boreField] });
  const records = await enterReadings(plant, output, [12.002, 11.991, 12.007]);
  const page = await openPhone(plant.member, `/outputs/${output.id}/chart`);

  await tapChart(page, 0.45);
  await expect(findText(page, "11.991 mm")).toBeVisible();
  await pressButton(page, "Open record");

  await expect(page).toHaveURL(new RegExp(`/records/${records[1]?.id}$`));
  await expect(findText(page, "In spec").first()).toBeVisible();
});

test("an older message opens the field that it names", async ({ plant, openPhone }) => {
  const output = await createTemplate(plant, {
    templateFields: [boreField, { key: "length", label: "Length", type: "number" }],
  });
  const enterValues = (values: Record<string, number>) =>
    createRecord(plant, { outputId: output.id, values });
  await enterValues({ bore: 12, length: 40 });
  await enterValues({ bore: 12.001, length: 40.1 });
  for (const fieldKey of ["bore", "length"]) {
    await plant.lead.post(`/outputs/${output.id}/control-chart/baseline`, { fieldKey });
  }
  await enterValues({ length: 45 });
  await enterValues({ bore: 12.04 });
  const page = await openPhone(plant.head, "/messages");

  await pressButton(page, /Length in Final inspection/);

  await expect(page.getByRole("img", { name: /^Individuals chart of Length/ })).toBeVisible();
});

test("the chart switches to another field", async ({ plant, openPhone }) => {
  const output = await createTemplate(plant, {
    templateFields: [{ key: "length", label: "Length", type: "number" }, boreField],
  });
  await enterReadings(plant, output, [12.002, 11.991]);
  const page = await openPhone(plant.member, `/outputs/${output.id}/chart`);
  await expect(findText(page, "No readings yet")).toBeVisible();

  await pressButton(page, "Switch field");
  await page.getByRole("radio", { name: "Bore diameter" }).click();

  await expect(findText(page, "Limits follow the 2 readings shown")).toBeVisible();
});

test("the chart shows the chosen number of points", async ({ plant, openPhone }) => {
  const output = await createTemplate(plant, { templateFields: [boreField] });
  await enterReadings(plant, output, stableReadings);
  const page = await openPhone(plant.member, `/outputs/${output.id}/chart`);

  await pressButton(page, /^Points shown/);
  await page.getByRole("radio", { name: "Latest 25", exact: true }).click();

  await expect(findText(page, "Limits follow the 25 readings shown")).toBeVisible();
});

test("a lead fixes limits without an outlier", async ({ plant, openPhone }) => {
  const output = await createTemplate(plant, { templateFields: [boreField] });
  await enterReadings(plant, output, [12.002, 11.991, 12.08, 12.007, 11.996]);
  const page = await openPhone(plant.lead, `/outputs/${output.id}/chart`);

  await pressButton(page, /^Control limits/);
  await page.getByRole("switch", { name: "Leave out 1 unusual point" }).click();
  await pressButton(page, "Fix limits");

  await expect(findText(page, /^Limits fixed from 4 readings/)).toBeVisible();
});

test("a lead changes the signal rules", async ({ plant, openPhone }) => {
  const output = await createTemplate(plant, { templateFields: [boreField] });
  await enterReadings(plant, output, [12.002, 11.991]);
  const page = await openPhone(plant.lead, `/outputs/${output.id}/chart`);

  await pressButton(page, /^Signal rules/);
  await page.getByRole("checkbox", { name: /^9 points/ }).click();
  await page.getByRole("checkbox", { name: /^2 of 3 points/ }).click();
  await pressButton(page, "Save rules");

  await expect(findText(page, "Nelson rules 1, 3, 5")).toBeVisible();
});

test("a lead releases fixed limits", async ({ plant, openPhone }) => {
  const output = await createTemplate(plant, { templateFields: [boreField] });
  await enterReadings(plant, output, [12.002, 11.991, 12.003, 12.007, 11.996]);
  const page = await openPhone(plant.lead, `/outputs/${output.id}/chart`);
  await pressButton(page, /^Control limits/);
  await pressButton(page, "Fix limits");
  await expect(findText(page, /^Limits fixed from 5 readings/)).toBeVisible();

  await pressButton(page, /^Control limits/);
  await pressButton(page, "Release limits");
  await page
    .getByRole("dialog", { name: "Release the limits?" })
    .getByRole("button", { name: "Release limits" })
    .click();

  await expect(findText(page, "Limits follow the 5 readings shown")).toBeVisible();
});

test("the capability report holds the chart's figures and shows markup as text", async ({
  plant,
  openPhone,
}) => {
  const label = "Bore <b>A</b> & B";
  const output = await createTemplate(plant, { templateFields: [{ ...boreField, label }] });
  await enterReadings(plant, output, stableReadings);
  const { capability } = await plant.lead.get<ControlChart>(`/outputs/${output.id}/control-chart`);

  const report = await openCapabilityReport(
    await openPhone(plant.lead, `/outputs/${output.id}/chart`),
  );

  await expect(report.getByRole("heading", { level: 1 })).toHaveText(label);
  await expect(report.locator("body")).toContainText(`Ppk ${capability.ppk?.toFixed(2)}`);
  await expect(report.locator("svg").first().locator("circle")).toHaveCount(30);
});

test.describe("Check/Act", () => {
  test.beforeEach(async ({ plant }) => {
    const output = await createTemplate(plant, { templateFields: [boreField] });
    await enterReadings(plant, output, [12, 12.01, 11.99, 12.08]);
  });

  test("shows the first-pass yield", async ({ plant, openPhone }) => {
    const page = await openPhone(plant.member);

    await pressTab(page, "Check/Act");

    await expect(findText(page, "3 of 4 records in spec")).toBeVisible();
  });

  test("lists a record that awaits review", async ({ plant, openPhone }) => {
    const page = await openPhone(plant.member, "/check");

    await expect(findButton(page, /Bore diameter.*12.08 mm/)).toBeVisible();
  });

  test("offers a member topics but not planning monitoring", async ({ plant, openPhone }) => {
    const page = await openPhone(plant.member, "/check");

    await expect(findButton(page, /^Quality improvement/)).toBeVisible();
    await expect(findButton(page, /^Planning monitoring/)).toBeHidden();
  });

  test("leads from a failing field to its chart", async ({ plant, openPhone }) => {
    const page = await openPhone(plant.member, "/check");

    await pressButton(page, /^1 ?Bore diameter/);

    await expect(findButton(page, /^Out of spec ?12.08 mm/)).toBeVisible();
  });

  test("leads to the period's out-of-spec records", async ({ plant, openPhone }) => {
    const page = await openPhone(plant.member, "/check");

    await pressButton(page, "See all out-of-spec records");

    await expect(findText(page, /^Bore diameter [\d.]+ mm$/)).toHaveText([
      "Bore diameter 12.08 mm",
    ]);
  });

  test("opens the chart of any number field", async ({ plant, openPhone }) => {
    const page = await openPhone(plant.member, "/check");

    await pressButton(page, /^Control charts/);
    await page.getByRole("radio", { name: "Bore diameter" }).click();

    await expect(page.getByRole("img", { name: /^Individuals chart of Bore/ })).toBeVisible();
  });
});
