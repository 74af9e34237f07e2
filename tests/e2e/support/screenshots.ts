import { EventEmitter, once } from "node:events";
import { mkdir, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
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

const viewports = {
  regular: { width: 390, height: 844 },
  narrow: { width: 320, height: 640 },
  tall: { width: 390, height: 1688 },
};

const errorResponses = {
  error: {
    status: 500,
    code: "internal_error",
    message: "Something went wrong on the server. Try again.",
  },
  "not-found": {
    status: 404,
    code: "not_found",
    message: "This item was deleted, or you are not allowed to see it.",
  },
};

export type DemoRole = keyof typeof demoLogins;

type Fixtures = {
  /** Opens the demo plant on the test's page, signed in with the role. */
  openDemo: (role: DemoRole, path?: string) => Promise<Page>;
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
  await page.setViewportSize(viewports.tall);
  await capture(page, name);
  await page.setViewportSize(viewports.regular);
}

/** Captures every state of a screen that reads from the server, and then reloads it. */
export async function captureStates(page: Page, name: string) {
  await captureLayouts(page, name);
  await captureQueryStates(page, name);
  await page.unrouteAll({ behavior: "ignoreErrors" });
  await page.reload();
}

/**
 * Captures the current screen as it is, 320 points wide, offline and at 200% text size. The text
 * stays enlarged until the next reload.
 */
export async function captureLayouts(page: Page, name: string, { hasSyncBanner = true } = {}) {
  await capture(page, name);
  await page.setViewportSize(viewports.narrow);
  await capture(page, `${name}--narrow`);
  await page.setViewportSize(viewports.regular);
  if (hasSyncBanner) {
    await disconnectNetwork(page);
    await capture(page, `${name}--offline`);
  }
  await page.setViewportSize(viewports.tall);
  // A list mounts further rows after the resize, and enlargeText only reaches mounted ones.
  await waitForStableFrame(page);
  await enlargeText(page);
  await capture(page, `${name}--large-text`);
  await page.setViewportSize(viewports.regular);
  await page.context().setOffline(false);
}

/**
 * Captures the current screen without stored data: loading, offline, failed and not found.
 * revealQuery runs after each reload, for a screen that shows its query only after an input.
 */
export async function captureQueryStates(
  page: Page,
  name: string,
  revealQuery?: () => Promise<void>,
) {
  const requestGate = new EventEmitter();
  const gateOpened = once(requestGate, "open");
  await reloadWithoutCache(page, (route) => gateOpened.then(() => route.abort()));
  await revealQuery?.();
  await expect(findSkeleton(page).first()).toBeVisible();
  await saveStableFrame(page, `${name}--loading`);
  requestGate.emit("open");
  await capture(page, `${name}--offline-nothing-stored`);

  for (const [state, { status, ...json }] of Object.entries(errorResponses)) {
    const headers = { "Access-Control-Allow-Origin": "*" };
    await reloadWithoutCache(page, (route) => route.fulfill({ status, json, headers }));
    await revealQuery?.();
    await capture(page, `${name}--${state}`);
  }
}

/** Disconnects and waits for the banner. A foreground event makes the app check the server at once. */
export async function disconnectNetwork(page: Page) {
  await page.context().setOffline(true);
  await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
  await expect(findText(page, /^Offline/)).toBeVisible({ timeout: 45_000 });
}

async function waitUntilLoaded(page: Page) {
  await expect(page.getByRole("heading").first()).toBeVisible();
  await expect(findSkeleton(page)).toHaveCount(0);
}

function findSkeleton(page: Page) {
  return page.getByRole("progressbar", { name: "Loading" });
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
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, await waitForStableFrame(page));
}

/** Returns the first frame that equals its predecessor. */
async function waitForStableFrame(page: Page): Promise<Buffer> {
  const takeFrame = () => page.screenshot({ animations: "disabled" });
  let frame = await takeFrame();
  await expect
    .poll(async () => {
      const previousFrame = frame;
      frame = await takeFrame();
      return frame.equals(previousFrame);
    })
    .toBe(true);
  return frame;
}
