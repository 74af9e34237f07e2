import { join } from "node:path";
import type { Page } from "@playwright/test";
import type { Topic } from "@/api/generated/endpoints";
import { test as emptyPlantTest } from "../support/fixtures";
import { screenshotDirectory } from "../support/paths";
import { findButton, openPath, pickOption, pressButton, pressTab } from "../support/phone";
import { getDate } from "../support/plant";
import { capture, captureStates, captureWholeScreen, test } from "../support/screenshots";

async function saveReport(page: Page, name: string) {
  const popup = page.waitForEvent("popup");
  await pressButton(page, "Share 8D report");
  const report = await popup;
  await report.waitForLoadState();
  await report.pdf({ path: join(screenshotDirectory, `${name}.pdf`), preferCSSPageSize: true });
  await report.close();
}

test("topic list", async ({ openDemo }) => {
  const page = await openDemo("manager", "/topics");
  await captureStates(page, "topics/list");

  await pressTab(page, "R&D");
  await capture(page, "topics/list--rd");
  await pickOption(page, "My role", "Participant");
  await capture(page, "topics/list--no-match");
});

test("topic in progress", async ({ openDemo }) => {
  const page = await openDemo("lead", "/topics");
  await pressButton(page, /Oversize bores on Line 2/);
  await captureStates(page, "topics/topic");
  await captureWholeScreen(page, "topics/topic--whole");
  await saveReport(page, "topics/report--interim");

  await pressButton(page, /^Raised from/);
  await page.waitForURL(/records/);
  const recordId = new URL(page.url()).pathname.split("/").at(-1);
  await openPath(page, `/topics/new?sourceType=record&sourceId=${recordId}`);
  await captureStates(page, "topics/new");
});

test("topic in review, and without an owner", async ({ openDemo }) => {
  const page = await openDemo("head", "/topics");
  await pressButton(page, /Scrap rate above target.*Your turn/);
  await captureWholeScreen(page, "topics/topic--in-review");
  await pressButton(page, "Close topic");
  await capture(page, "topics/topic--close");
  await pressButton(page, "Close");
  await pressButton(page, "Return");
  await capture(page, "topics/topic--return");

  await openPath(page, "/topics");
  await pressButton(page, /Long waits for a setter.*Unassigned/);
  await capture(page, "topics/topic--unassigned");
  await pressButton(page, "Reassign");
  await capture(page, "topics/topic--reassign");
});

test("closed topic and its report", async ({ openDemo }) => {
  const page = await openDemo("manager", "/topics");
  await pressButton(page, /Valves fail the leak test/);
  await captureWholeScreen(page, "topics/topic--closed");
  await saveReport(page, "topics/report");

  await pressButton(page, "Back");
  await pressButton(page, /Handle cracks/);
  await capture(page, "topics/topic--not-effective");
});

emptyPlantTest("no topics, and long text", async ({ plant, openPhone }) => {
  const page = await openPhone(plant.lead, "/topics");
  await capture(page, "topics/list--empty");

  const text = 'Bores <b>above</b> the limit & "burrs" on Line 2 '.repeat(5).slice(0, 200);
  const topic = await plant.lead.post<Topic>("/topics", {
    title: text,
    kind: "rd_schedule",
    dueDate: getDate(-3),
    problemStatement: `${text.repeat(4)}\n\n`.repeat(6),
    rootCauseSteps: Array.from({ length: 10 }, () => text),
  });
  for (let index = 0; index < 24; index++) {
    await plant.lead.post(`/topics/${topic.id}/tasks`, { title: text });
  }
  await page.setViewportSize({ width: 320, height: 640 });
  await findButton(page, /Bores <b>.*0 of 24 tasks/).waitFor();
  await capture(page, "topics/list--long");
  await pressButton(page, /Bores <b>/);
  await capture(page, "topics/topic--long");
  await saveReport(page, "topics/report--long");
});
