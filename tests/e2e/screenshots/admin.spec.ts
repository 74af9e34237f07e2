import type { Department } from "@/api/generated/endpoints";
import { expect, test as emptyPlantTest } from "../support/fixtures";
import {
  findButton,
  findField,
  findText,
  openPath,
  pressButton,
  pressMenuAction,
} from "../support/phone";
import { capture, captureStates, test } from "../support/screenshots";

test("departments", async ({ openDemo }) => {
  const page = await openDemo("admin", "/admin/departments");
  await captureStates(page, "admin/departments");

  await pressButton(page, /^Machining/);
  await pressButton(page, /^Head: /);
  await capture(page, "admin/department--head-picker");
});

test("organisation", async ({ openDemo }) => {
  const page = await openDemo("admin", "/admin/organisation");
  await captureStates(page, "admin/organisation");

  await pressButton(page, /^Time zone: /);
  await capture(page, "admin/organisation--time-zone-picker");
});

test("users", async ({ openDemo }) => {
  const page = await openDemo("admin", "/admin/users");
  await captureStates(page, "admin/users");

  await pressButton(page, /Paul Renner/);
  await capture(page, "admin/user--deactivated");
  await pressButton(page, "Back");

  await pressButton(page, "Search");
  await page.getByRole("searchbox").fill("no such name");
  await expect(findText(page, "No matches")).toBeVisible();
  await capture(page, "admin/users--no-match");
});

test("user", async ({ openDemo }) => {
  const page = await openDemo("admin", "/admin/users");
  await pressButton(page, /Jonas Okafor/);
  await captureStates(page, "admin/user");

  await pressMenuAction(page, "Deactivate user");
  await capture(page, "admin/user--deactivate");
  await pressButton(page, "Cancel");

  await pressMenuAction(page, "Issue password reset code");
  await expect(findButton(page, "Copy code")).toBeVisible();
  await capture(page, "admin/user--reset-code");
  await pressButton(page, "Done");

  await pressButton(page, "Edit user");
  await pressButton(page, /^Role: /);
  await capture(page, "admin/user-edit--role");
});

test("invitations", async ({ openDemo }) => {
  const page = await openDemo("admin", "/admin/invitations");
  await capture(page, "admin/invitations--empty");

  await pressButton(page, "Invite someone");
  await findField(page, "E-mail").fill("rosa.lindqvist@example.com");
  await pressButton(page, "Send invitation");
  await pressButton(page, "Copy code");
  await capture(page, "admin/invitation-new--code");

  await pressButton(page, "Done");
  await expect(findButton(page, /^rosa/)).toBeVisible();
  await captureStates(page, "admin/invitations");

  await pressButton(page, /^rosa/);
  await capture(page, "admin/invitations--actions");
});

test("hub without the role", async ({ openDemo }) => {
  await capture(await openDemo("member", "/admin"), "admin/hub--not-allowed");
});

emptyPlantTest("admin screens with long names", async ({ plant, openPhone }) => {
  const name = "Surface treatment and final assembly ".repeat(6).slice(0, 200);
  const department = await plant.admin.post<Department>("/departments", { name });
  const user = await plant.addUser("member", "Maximiliana-Wilhelmina von Hohenzollern-Sigmaringen");
  const page = await openPhone(plant.admin);
  await page.setViewportSize({ width: 320, height: 640 });
  const pathsByName = {
    departments: "/admin/departments",
    department: `/admin/departments/${department.id}`,
    user: `/admin/users/${user.id}`,
  };
  for (const [screenName, path] of Object.entries(pathsByName)) {
    await openPath(page, path);
    await capture(page, `admin/${screenName}--long`);
  }
  await pressMenuAction(page, "Issue password reset code");
  await expect(findButton(page, "Copy code")).toBeVisible();
  await capture(page, "admin/user--reset-code-narrow");
});
