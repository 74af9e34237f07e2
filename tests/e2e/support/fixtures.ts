import { test as base, type BrowserContext, type Page } from "@playwright/test";
import { openApp, openPath, signIn, type Credentials } from "./phone";
import { createPlant, type Plant } from "./plant";
import { startMailbox, type Mailbox } from "./startMailbox";
import { startServer, type RunningServer } from "./startServer";

export { expect } from "@playwright/test";

type Fixtures = {
  mailbox: Mailbox;
  /** The real server on an empty database. */
  server: RunningServer;
  /** The same server with an organisation and one user per role. */
  plant: Plant;
  /** Opens the app on a new phone: signed out, or signed in and optionally at a path. */
  openPhone: (user?: Credentials, path?: string) => Promise<Page>;
};

export const test = base.extend<Fixtures>({
  async mailbox({}, use) {
    const mailbox = await startMailbox();
    await use(mailbox);
    await mailbox.stop();
  },

  async server({ mailbox }, use) {
    const server = await startServer({ smtpPort: mailbox.port });
    await use(server);
    await server.stop();
  },

  async plant({ server }, use) {
    await use(await createPlant(server.url));
  },

  async openPhone({ browser, server }, use) {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];
    await use(async (user, path) => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      page.on("pageerror", (error) => uncaughtErrors.push(error));
      await openApp(page, server.url);
      if (user) await signIn(page, user);
      if (path) await openPath(page, path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    base.expect(uncaughtErrors).toEqual([]);
  },
});
