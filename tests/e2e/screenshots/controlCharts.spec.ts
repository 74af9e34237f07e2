import { join } from "node:path";
import type { Page } from "@playwright/test";
import type { TemplateFieldInput } from "@/api/generated/endpoints";
import { openCapabilityReport, tapChart } from "../support/controlChart";
import { test as plantTest } from "../support/fixtures";
import { screenshotDirectory } from "../support/paths";
import { findText, openPath, pressButton, pressTab } from "../support/phone";
import { boreField, enterReadings, stableReadings } from "../support/readings";
import { createTemplate } from "../support/records";
import { capture, captureStates, test } from "../support/screenshots";

async function saveReport(page: Page, name: string) {
  const report = await openCapabilityReport(page);
  await report.pdf({ path: join(screenshotDirectory, `${name}.pdf`), preferCSSPageSize: true });
  await report.close();
}

test("individuals chart", async ({ openDemo }) => {
  const page = await openDemo("head", "/check");
  await pressButton(page, /^Bore diameter.*control limit/);
  await findText(page, "Signals").waitFor();
  await capture(page, "control-charts/chart");
  await saveReport(page, "control-charts/report");

  await tapChart(page, 0.85);
  await capture(page, "control-charts/chart--selected");
  await pressTab(page, "Moving range");
  await capture(page, "control-charts/chart--moving-range");
  await pressTab(page, "Histogram");
  await tapChart(page, 0.4);
  await capture(page, "control-charts/chart--histogram");

  const sheets = {
    fields: "Switch field",
    capability: "Explain the capability figures",
    "point-limit": /^Points shown/,
    baseline: /^Control limits/,
    rules: /^Signal rules/,
  };
  for (const [sheetName, buttonName] of Object.entries(sheets)) {
    await pressButton(page, buttonName);
    await capture(page, `control-charts/sheet--${sheetName}`);
    await pressButton(page, "Close");
  }
  await findText(page, "Records out of spec").scrollIntoViewIfNeeded();
  await capture(page, "control-charts/chart--statistics");
});

test("chart states", async ({ openDemo }) => {
  const page = await openDemo("member", "/check");
  await pressButton(page, /^Bore diameter.*control limit/);
  await findText(page, "Signals").waitFor();
  await captureStates(page, "control-charts/member");
});

test("X-bar chart", async ({ openDemo }) => {
  const page = await openDemo("head", "/check");
  await pressTab(page, "13 weeks");
  await pressButton(page, /^\d+ ?Shaft diameter/);
  await tapChart(page, 0.205, /^X-bar chart/);
  await capture(page, "control-charts/x-bar");
  await saveReport(page, "control-charts/report--x-bar");
  await pressTab(page, "Range");
  await capture(page, "control-charts/x-bar--range");
});

const longText = "Bore <b>diameter</b> & roundness of the outer housing, ".repeat(4).slice(0, 200);
const edgeCases: Record<string, { readings: number[]; field?: Partial<TemplateFieldInput> }> = {
  "one-reading": { readings: [12.01] },
  constant: { readings: Array<number>(12).fill(12) },
  "one-sided": { readings: stableReadings.slice(0, 14), field: { min: undefined } },
  "near-million": {
    readings: [1, 2, 1, 3, 2, 4, 2, 1, 3, 2].map((offset) => Number(`1000000.00${offset}`)),
    field: { label: "Frequency", unit: "Hz", min: 999999.995, max: 1000000.01 },
  },
  "long-title": {
    readings: [
      ...stableReadings,
      ...stableReadings.slice(0, 8),
      12.001,
      12.008,
      12.013,
      12.019,
      12.024,
      12.03,
      12.028,
      12.033,
      12.031,
    ],
    field: { label: longText, min: undefined, max: undefined },
  },
};

plantTest("edge cases", async ({ plant, openPhone }) => {
  const emptyOutput = await createTemplate(plant, { templateFields: [boreField] });
  const page = await openPhone(plant.lead, `/outputs/${emptyOutput.id}/chart`);
  await capture(page, "control-charts/edge--no-readings");

  for (const [name, { readings, field }] of Object.entries(edgeCases)) {
    const output = await createTemplate(plant, {
      title: field?.label ?? "Final inspection",
      templateFields: [{ ...boreField, ...field }],
    });
    await enterReadings(plant, output, readings);
    await openPath(page, `/outputs/${output.id}/chart`);
    await tapChart(page, 0.5);
    await capture(page, `control-charts/edge--${name}`);
    await pressTab(page, "Histogram");
    await capture(page, `control-charts/edge--${name}--histogram`);
    await saveReport(page, `control-charts/report--${name}`);
  }
});

plantTest("voided record and changed template", async ({ plant, openPhone }) => {
  const output = await createTemplate(plant, { templateFields: [boreField] });
  const records = await enterReadings(plant, output, [...stableReadings.slice(0, 10), 120.1]);
  await plant.head.post(`/quality-records/${records.at(-1)?.id}/void`, { reason: "Typing error" });
  const page = await openPhone(plant.lead, `/outputs/${output.id}/chart`);
  await capture(page, "control-charts/edge--voided");

  const templateFields = [{ ...boreField, max: 12.015 }];
  await plant.lead.patch(`/outputs/${output.id}`, { version: output.version, templateFields });
  await enterReadings(plant, output, stableReadings.slice(10));
  await page.reload();
  await findText(page, "Version 2").waitFor();
  await tapChart(page, 0.24);
  await capture(page, "control-charts/edge--changed-template");
});
