import type { Page } from "@playwright/test";
import { expect, test as emptyPlantTest } from "../support/fixtures";
import { findButton, findField, findText, openApp, openPath, pressButton } from "../support/phone";
import { capture, test } from "../support/screenshots";

test("sign-in", async ({ page, demoServer }) => {
  await openApp(page, demoServer.url);
  await openPath(page, "/sign-in");
  await capture(page, "auth/sign-in");

  await pressButton(page, "Sign in");
  await capture(page, "auth/sign-in--invalid");
});

test("signed-out forms", async ({ page, demoServer }) => {
  await openApp(page, demoServer.url);

  await pressButton(page, "Change server");
  await capture(page, "auth/server");
  await pressButton(page, "Cancel");

  await pressButton(page, "Forgot password?");
  await capture(page, "auth/forgot-password");
  await pressButton(page, "I have a code");
  await capture(page, "auth/reset-password");

  await openPath(page, "/accept-invitation");
  await capture(page, "auth/accept-invitation");
});

async function register(page: Page) {
  await pressButton(page, "Create an account");
  await findField(page, "Your name").fill("Rosa Lindqvist");
  await findField(page, "E-mail").fill("rosa@example.com");
  await findField(page, "Password").fill("correct horse battery");
  await capture(page, "auth/register");
  await pressButton(page, "Create account");
  await expect(findButton(page, "Sign out")).toBeVisible();
}

test("account outside the organisation", async ({ page, demoServer }) => {
  await openApp(page, demoServer.url);
  await register(page);
  await capture(page, "auth/welcome--ask-administrator");

  await pressButton(page, "Enter invitation code");
  await capture(page, "auth/join");
});

emptyPlantTest("first account", async ({ openPhone }) => {
  const page = await openPhone();
  await register(page);
  await findField(page, "Organisation name").fill("Northgate Valves");
  await capture(page, "auth/welcome--create-organisation");

  await pressButton(page, "Create organisation");
  await expect(findButton(page, "Profile")).toBeVisible();
  await capture(page, "home/home--new-organisation");
});

test("profile", async ({ openDemo }) => {
  const page = await openDemo("admin", "/profile");
  await capture(page, "profile/profile");

  await pressButton(page, "Change password");
  await capture(page, "profile/password");
  await pressButton(page, "Back");

  await page.context().setOffline(true);
  await expect(findText(page, /^Offline/)).toBeVisible({ timeout: 45_000 });
  await pressButton(page, "Sign out");
  await capture(page, "profile/profile--sign-out-offline");
});
