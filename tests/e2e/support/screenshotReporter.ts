import { mkdirSync, readdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import type { Reporter, TestCase, TestResult } from "@playwright/test/reporter";
import { rootDirectory, screenshotDirectory } from "./paths";

export type CaptureRecord = { name: string; pathname: string; problems: string[] };

export const captureAttachmentName = "capture";

/** The name endings of the screenshots that every route needs, by the report's heading. */
const requiredSuffixes = {
  "Routes without a screenshot": "",
  "Routes without a narrow screenshot": "--narrow",
  "Routes without a large-text screenshot": "--large-text",
};

/** Writes screenshots/report.txt: the run's missing screenshots and its accessibility problems. */
export default class ScreenshotReporter implements Reporter {
  private readonly captures: CaptureRecord[] = [];

  onTestEnd(_test: TestCase, { attachments }: TestResult) {
    const records = attachments.filter(({ name }) => name === captureAttachmentName);
    if (records.length === 0) return;
    this.captures.push(...records.map(({ body }) => JSON.parse(String(body)) as CaptureRecord));
    // Written after each test, so that an interrupted run leaves its report.
    this.writeReport();
  }

  printsToStdio() {
    return false;
  }

  private writeReport() {
    const routes = listRoutes();
    const lines = [
      ...Object.entries(requiredSuffixes).flatMap(([heading, suffix]) => [
        heading,
        ...this.listUncapturedRoutes(routes, suffix),
        "",
      ]),
      "Accessibility problems",
      ...this.captures.flatMap(({ name, problems }) => problems.map((text) => `${name}: ${text}`)),
    ];
    mkdirSync(screenshotDirectory, { recursive: true });
    writeFileSync(join(screenshotDirectory, "report.txt"), `${lines.join("\n")}\n`);
  }

  private listUncapturedRoutes(routes: string[], nameSuffix: string): string[] {
    const capturedRoutes = new Set(
      this.captures
        .filter(({ name }) => name.endsWith(nameSuffix))
        .map(({ pathname }) => findRoute(routes, pathname)),
    );
    return routes.filter((route) => !capturedRoutes.has(route));
  }
}

/** Lists the app's route patterns, such as /nodes/[id]/edit. */
function listRoutes(): string[] {
  return readdirSync(join(rootDirectory, "apps/mobile/app"), { recursive: true, encoding: "utf8" })
    .filter((file) => file.endsWith(".tsx") && !file.endsWith("_layout.tsx"))
    .map((file) => `/${file.replace(/\(\w+\)\/|\.tsx$/g, "").replace(/(^|\/)index$/, "")}`)
    .sort();
}

/** Prefers a static route to a dynamic one, as the router does. */
function findRoute(routes: string[], pathname: string): string {
  const matches = routes.filter((route) =>
    new RegExp(`^${route.replace(/\[\w+]/g, "[^/]+")}$`).test(pathname),
  );
  matches.sort((first, second) => first.split("[").length - second.split("[").length);
  return matches[0] ?? "/+not-found";
}
