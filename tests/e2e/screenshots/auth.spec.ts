import { register } from "../support/accounts";
import { expect, test as emptyPlantTest } from "../support/fixtures";
import { findButton, findField, openApp, openPath, pressButton } from "../support/phone";
import { capture, captureLayouts, disconnectNetwork, test } from "../support/screenshots";

test("sign-in", async ({ page, demoServer }) => {
  await openApp(page, demoServer.url);
  await pressButton(page, "Sign in");
  await capture(page, "auth/sign-in--invalid");

  await findField(page, "E-mail").fill("nobody@example.com");
  await findField(page, "Password").fill("not the password");
  await pressButton(page, "Sign in");
  await expect(page.getByRole("alert")).toHaveCount(1);
  await page.setViewportSize({ width: 320, height: 640 });
  await capture(page, "auth/sign-in--refused");

  await page.context().setOffline(true);
  await pressButton(page, "Sign in");
  await expect(page.getByRole("alert")).toHaveText("Needs a connection");
  await capture(page, "auth/sign-in--offline");
});

test("invalid server address", async ({ page, demoServer }) => {
  await openApp(page, demoServer.url);
  await pressButton(page, "Change server");
  await findField(page, "Server address").fill("two words");
  await pressButton(page, "Connect");
  await capture(page, "auth/server--invalid");
});

test("account outside the organisation", async ({ page, demoServer }) => {
  await openApp(page, demoServer.url);
  await register(page, "Rosa Lindqvist", "rosa@example.com");
  await expect(findButton(page, "Sign out")).toBeVisible();
  await captureLayouts(page, "auth/welcome", { hasSyncBanner: false });

  await openPath(page, "/join");
  await captureLayouts(page, "auth/join");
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

test("signing out offline", async ({ openDemo }) => {
  const page = await openDemo("admin", "/profile");
  await findButton(page, "Sign out").waitFor();
  await disconnectNetwork(page);
  await pressButton(page, "Sign out");
  await capture(page, "profile/profile--sign-out-offline");
});
