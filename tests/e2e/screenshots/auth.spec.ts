import { enlargeText } from "../support/accessibility";
import { register } from "../support/accounts";
import { expect, test as emptyPlantTest } from "../support/fixtures";
import { findButton, findField, findText, openApp, openPath, pressButton } from "../support/phone";
import { capture, test } from "../support/screenshots";

test("sign-in", async ({ page, demoServer }) => {
  await openApp(page, demoServer.url);
  await openPath(page, "/sign-in");
  await capture(page, "auth/sign-in");

  await pressButton(page, "Sign in");
  await capture(page, "auth/sign-in--invalid");

  await findField(page, "E-mail").fill("nobody@example.com");
  await findField(page, "Password").fill("not the password");
  await pressButton(page, "Sign in");
  await expect(page.getByRole("alert")).toHaveCount(1);
  await page.setViewportSize({ width: 320, height: 640 });
  await capture(page, "auth/sign-in--refused");
  await enlargeText(page);
  await capture(page, "auth/sign-in--large-text");
});

test("signed-out forms", async ({ page, demoServer }) => {
  await openApp(page, demoServer.url);

  await pressButton(page, "Change server");
  await capture(page, "auth/server");
  await findField(page, "Server address").fill("two words");
  await pressButton(page, "Connect");
  await capture(page, "auth/server--invalid");
  await pressButton(page, "Cancel");

  await pressButton(page, "Forgot password?");
  await capture(page, "auth/forgot-password");
  await pressButton(page, "I have a code");
  await capture(page, "auth/reset-password");

  await openPath(page, "/accept-invitation");
  await capture(page, "auth/accept-invitation");

  await openPath(page, "/register");
  await capture(page, "auth/register");
});

test("account outside the organisation", async ({ page, demoServer }) => {
  await openApp(page, demoServer.url);
  await register(page, "Rosa Lindqvist", "rosa@example.com");
  await expect(findButton(page, "Sign out")).toBeVisible();
  await capture(page, "auth/welcome--ask-administrator");

  await pressButton(page, "Enter invitation code");
  await capture(page, "auth/join");
});

emptyPlantTest("first account", async ({ openPhone }) => {
  const page = await openPhone();
  await register(page, "Rosa Lindqvist", "rosa@example.com");
  await findField(page, "Organisation name").fill("Northgate Valves");
  await capture(page, "auth/welcome--create-organisation");

  await pressButton(page, "Create organisation");
  await expect(findButton(page, "Profile")).toBeVisible();
  await capture(page, "home/home--new-organisation");

  const pathsByName = {
    "admin/departments--empty": "/admin/departments",
    "admin/invitation-new--no-department": "/admin/invitations/new",
    "plan/monitoring--new-organisation": "/monitoring",
    "profile/profile--no-support-contact": "/profile",
  };
  for (const [name, path] of Object.entries(pathsByName)) {
    await openPath(page, path);
    await capture(page, name);
  }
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
  await pressButton(page, "Cancel");
  await enlargeText(page);
  await capture(page, "profile/profile--large-text");
});
