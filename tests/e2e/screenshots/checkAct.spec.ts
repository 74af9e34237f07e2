import { tapChart } from "../support/controlChart";
import { test as plantTest } from "../support/fixtures";
import { pressButton, pressTab } from "../support/phone";
import { capture, captureStates, test } from "../support/screenshots";

test("Check/Act tab", async ({ openDemo }) => {
  const page = await openDemo("head", "/check");
  await captureStates(page, "check-act/overview");

  await pressTab(page, "13 weeks");
  await tapChart(page, 0.98, /^First-pass yield/);
  await capture(page, "check-act/overview--selected-day");
  await tapChart(page, 0.3, /^Pareto chart/);
  await capture(page, "check-act/overview--pareto");
  await pressButton(page, "Filter by department");
  await capture(page, "check-act/sheet--departments");
  await pressButton(page, "Close");
  await pressButton(page, /^Control charts/);
  await capture(page, "check-act/sheet--charts");
});

plantTest("Check/Act tab without records", async ({ plant, openPhone }) => {
  await capture(await openPhone(plant.member, "/check"), "check-act/overview--empty");
});
