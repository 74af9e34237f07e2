import { join } from "node:path";
import { expect, test as base, type Page, type Route } from "@playwright/test";
import { enlargeText, findAccessibilityProblems } from "./accessibility";
import { screenshotDirectory } from "./paths";
import { findText, openApp, openPath, signIn } from "./phone";
import { captureAttachmentName, type CaptureRecord } from "./screenshotReporter";
import { startServer, type RunningServer } from "./startServer";

/** The first names of the demo plant's people, by role. */
const demoLogins = {
  member: "jonas",
  lead: "lena",
  head: "mira",
  manager: "victor",
  admin: "nadia",
};

type Fixtures = {
  /** Opens the demo plant on the test's page, signed in with the role. */
  openDemo: (role: keyof typeof demoLogins, path?: string) => Promise<Page>;
};

export const test = base.extend<Fixtures, { demoServer: RunningServer }>({
  demoServer: [
    async ({}, use) => {
      const server = await startServer({ isDemo: true });
      await use(server);
      await server.stop();
    },
    { scope: "worker" },
  ],

  async openDemo({ page, demoServer }, use) {
    await use(async (role, path) => {
      await openApp(page, demoServer.url);
      await signIn(page, {
        email: `${demoLogins[role]}@example.com`,
        password: "rondel-demo-password",
      });
      if (path) await openPath(page, path);
      return page;
    });
  },
});

/**
 * Saves screenshots/<name>.png once nothing is loading and two frames in a row are equal, and
 * passes the route and its accessibility problems to the report.
 */
export async function capture(page: Page, name: string) {
  await waitUntilLoaded(page);
  await saveStableFrame(page, name);
  const { pathname } = new URL(page.url());
  const record: CaptureRecord = { name, pathname, problems: await findAccessibilityProblems(page) };
  await base.info().attach(captureAttachmentName, { body: JSON.stringify(record) });
}

/** Captures a screen that scrolls, in a viewport twice as high. */
export async function captureWholeScreen(page: Page, name: string) {
  const viewport = page.viewportSize() ?? { width: 390, height: 844 };
  await page.setViewportSize({ width: viewport.width, height: 2 * viewport.height });
  await capture(page, name);
  await page.setViewportSize(viewport);
}

/**
 * Captures the current screen as it is, 320 points wide, offline with and without stored data,
 * at 200% text size, loading, failed and not found.
 */
export async function captureStates(page: Page, name: string) {
  await capture(page, name);
  const viewport = page.viewportSize() ?? { width: 390, height: 844 };
  await page.setViewportSize({ width: 320, height: 640 });
  await capture(page, `${name}--narrow`);
  await page.setViewportSize(viewport);

  await page.context().setOffline(true);
  await expect(findText(page, /^Offline/)).toBeVisible({ timeout: 45_000 });
  await capture(page, `${name}--offline`);
  await enlargeText(page);
  await capture(page, `${name}--large-text`);
  await page.context().setOffline(false);

  const failures = {
    "offline-nothing-stored": (route: Route) => route.abort(),
    error: (route: Route) =>
      refuse(route, 500, "internal_error", "Something went wrong on the server. Try again."),
    "not-found": (route: Route) =>
      refuse(route, 404, "not_found", "This item was deleted, or you are not allowed to see it."),
  };
  for (const [state, answer] of Object.entries(failures)) {
    await reloadWithoutCache(page, answer);
    await capture(page, `${name}--${state}`);
  }
  await reloadWithoutCache(page, () => undefined);
  await expect(findSkeleton(page).first()).toBeVisible();
  await saveStableFrame(page, `${name}--loading`);
  await page.unrouteAll({ behavior: "ignoreErrors" });
  await page.reload();
}

async function waitUntilLoaded(page: Page) {
  await expect(page.getByRole("heading").first()).toBeVisible();
  await expect(findSkeleton(page)).toHaveCount(0);
}

function findSkeleton(page: Page) {
  return page.getByRole("progressbar", { name: "Loading" });
}

function refuse(route: Route, status: number, code: string, message: string) {
  return route.fulfill({
    status,
    json: { code, message },
    headers: { "Access-Control-Allow-Origin": "*" },
  });
}

async function reloadWithoutCache(page: Page, answer: (route: Route) => unknown) {
  await page.unrouteAll({ behavior: "ignoreErrors" });
  await page.route((url) => url.origin !== process.env.PREVIEW_URL, answer);
  await page.evaluate(() => {
    addEventListener("pagehide", () => {
      const cacheKeys = Object.keys(localStorage).filter((key) => /^(cache|materials)\//.test(key));
      cacheKeys.forEach((key) => localStorage.removeItem(key));
    });
  });
  await page.reload();
}

async function saveStableFrame(page: Page, name: string) {
  const path = join(screenshotDirectory, `${name}.png`);
  let previousFrame: Buffer | undefined;
  await expect
    .poll(async () => {
      const frame = await page.screenshot({ path, animations: "disabled" });
      const isStable = previousFrame?.equals(frame);
      previousFrame = frame;
      return isStable;
    })
    .toBe(true);
}
