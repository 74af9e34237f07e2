import { expect, type Page } from "@playwright/test";
import { pressButton } from "./phone";

/** Taps the visible chart at a share of its width, from 0 to 1. */
export async function tapChart(page: Page, widthRatio: number, name = / chart of /) {
  const chart = page.getByRole("img", { name });
  await expect(chart.locator("svg")).toBeVisible();
  const { width, height } = await chart.evaluate((element) => element.getBoundingClientRect());
  await chart.click({ position: { x: width * widthRatio, y: height / 2 } });
}

/** Shares the capability report, which the browser's printer opens in a new tab. */
export async function openCapabilityReport(page: Page): Promise<Page> {
  const [report] = await Promise.all([
    page.waitForEvent("popup"),
    pressButton(page, "Share the capability report"),
  ]);
  await expect(report.getByRole("heading", { level: 1 })).toBeVisible();
  return report;
}
