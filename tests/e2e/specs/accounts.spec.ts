import type { Department, IssuedInvitation, Me } from "@/api/generated/endpoints";
import { codePattern, register, submitInvitationCode, waitForCode } from "../support/accounts";
import { expect, test } from "../support/fixtures";
import {
  findButton,
  findField,
  findText,
  pickOption,
  pressButton,
  pressMenuAction,
  signIn,
} from "../support/phone";
import { createProject, deactivateUser } from "../support/planning";
import { password } from "../support/plant";

test("acceptance 1: the first user creates the organisation and becomes Administrator", async ({
  openPhone,
}) => {
  const page = await openPhone();
  await register(page, "Nadia Petrov", "nadia@example.com");

  await findField(page, "Organisation name").fill("Northgate Valves");
  await pressButton(page, "Create organisation");

  await expect(findText(page, "0 of 5 steps done")).toBeVisible();
  await pressButton(page, "Profile");
  await expect(findText(page, "Administrator")).toBeVisible();
});

test("acceptance 2: an invited member signs in and sees the new department", async ({
  plant,
  mailbox,
  openPhone,
}) => {
  const adminPage = await openPhone(plant.admin);
  await pressButton(adminPage, "Profile");
  await pressButton(adminPage, /^Admin/);
  await pressButton(adminPage, /^Departments/);
  await pressButton(adminPage, "New department");
  await findField(adminPage, "Name").fill("Paint shop");
  await pressButton(adminPage, "Create department");
  await expect(findButton(adminPage, /^Paint shop/)).toBeVisible();
  await pressButton(adminPage, "Back");
  await pressButton(adminPage, /^Invitations/);
  await pressButton(adminPage, "Invite someone");
  await findField(adminPage, "E-mail").fill("ari@example.com ");
  await pickOption(adminPage, "Department", "Paint shop");
  await pressButton(adminPage, "Send invitation");
  await expect(findText(adminPage, "Invitation sent")).toBeVisible();
  await pressButton(adminPage, "Done");
  await expect(findButton(adminPage, /^ari@example.com/)).toBeVisible();

  const page = await openPhone();
  await pressButton(page, "I have an invitation code");
  await submitInvitationCode(page, await waitForCode(mailbox, "ari@example.com"), "Ari Silva");
  await pressButton(page, "Profile");
  await pressButton(page, "Sign out");
  await signIn(page, { email: "ari@example.com", password });

  await pressButton(page, "Profile");
  await expect(findText(page, "Paint shop")).toBeVisible();
  await expect(findText(page, "Member")).toBeVisible();
});

test("acceptance 12: Profile shows the edited support contact to all users", async ({
  plant,
  openPhone,
}) => {
  const memberPage = await openPhone(plant.member, "/profile");
  const adminPage = await openPhone(plant.admin, "/profile");

  await pressButton(adminPage, "Edit support contact");
  await findField(adminPage, "Support contact").fill("Call Nadia on 4410");
  await pressButton(adminPage, "Save changes");

  await expect(findText(adminPage, "Organisation saved")).toBeVisible();
  await expect(findText(adminPage, "Call Nadia on 4410")).toBeVisible();
  await expect(findText(memberPage, "Call Nadia on 4410")).toBeVisible();
});

for (const invitedEmail of ["ari@example.com", "a.silva@example.com"]) {
  test(`an account outside the organisation joins with a code for ${invitedEmail}`, async ({
    plant,
    openPhone,
  }) => {
    const { code } = await plant.admin.post<IssuedInvitation>("/invitations", {
      email: invitedEmail,
      role: "member",
    });
    const page = await openPhone();
    await register(page, "Ari Silva", "ari@example.com");
    await expect(findText(page, "Ask your administrator to add you")).toBeVisible();

    await pressButton(page, "Enter invitation code");
    await submitInvitationCode(page, code, "Ari Silva");

    await pressButton(page, "Profile");
    await expect(findText(page, invitedEmail)).toBeVisible();
  });
}

test("a reissued invitation replaces the earlier code", async ({ plant, mailbox, openPhone }) => {
  const invitation = await plant.admin.post<IssuedInvitation>("/invitations", {
    email: "ari@example.com",
    role: "member",
  });
  const adminPage = await openPhone(plant.admin, "/admin/invitations");
  await pressButton(adminPage, /^ari@example.com/);
  await pressButton(adminPage, "Send a new code");
  await expect(findText(adminPage, await waitForCode(mailbox, "ari@example.com", 2))).toBeVisible();

  const page = await openPhone();
  await pressButton(page, "I have an invitation code");
  await submitInvitationCode(page, invitation.code, "Ari Silva");

  await expect(findText(page, "Check the marked fields.")).toBeVisible();
  await expect(findField(page, "Invitation code")).toHaveValue(invitation.code);
});

test("a revoked invitation leaves the list", async ({ plant, openPhone }) => {
  await plant.admin.post("/invitations", { email: "ari@example.com", role: "member" });
  const page = await openPhone(plant.admin, "/admin/invitations");

  await pressButton(page, /^ari@example.com/);
  await pressButton(page, "Revoke invitation");
  await pressButton(page, "Revoke");

  await expect(findText(page, "No open invitations")).toBeVisible();
});

test("inviting someone else keeps the role and creates a second invitation", async ({
  plant,
  openPhone,
}) => {
  const page = await openPhone(plant.admin, "/admin/invitations/new");
  await findField(page, "E-mail").fill("ari@example.com");
  await pickOption(page, "Role", "Project lead");
  await pressButton(page, "Send invitation");

  await pressButton(page, "Invite someone else");
  await findField(page, "E-mail").fill("imani@example.com");
  await pressButton(page, "Send invitation");
  await pressButton(page, "Done");

  await expect(findText(page, /^Project lead · Machining/)).toHaveCount(2);
});

test("a user resets their password with an e-mailed code", async ({
  plant,
  mailbox,
  openPhone,
}) => {
  const page = await openPhone();
  await findField(page, "E-mail").fill(plant.member.email);
  await pressButton(page, "Forgot password?");
  await pressButton(page, "Send code");

  await findField(page, "Reset code").fill(await waitForCode(mailbox, plant.member.email, 2));
  await findField(page, "New password").fill("a second password");
  await pressButton(page, "Set password and sign in");

  await expect(findText(page, /^Good \w+, Jonas$/)).toBeVisible();
  await openPhone({ email: plant.member.email, password: "a second password" });
});

test("a user resets their password with the administrator's code", async ({ plant, openPhone }) => {
  const adminPage = await openPhone(plant.admin, `/admin/users/${plant.member.id}`);
  await pressMenuAction(adminPage, "Issue password reset code");
  const code = await adminPage.getByRole("dialog").getByText(codePattern).innerText();

  const page = await openPhone();
  await pressButton(page, "Forgot password?");
  await pressButton(page, "I have a code");
  await findField(page, "Reset code").fill(code);
  await findField(page, "New password").fill("a second password");
  await pressButton(page, "Set password and sign in");

  await expect(findText(page, /^Good \w+, Jonas$/)).toBeVisible();
});

test("a user changes their password in Profile", async ({ plant, openPhone }) => {
  const page = await openPhone(plant.member, "/profile/password");

  await findField(page, "Current password").fill(password);
  await findField(page, "New password").fill("a second password");
  await pressButton(page, "Change password");

  await expect(findText(page, "Password changed")).toBeVisible();
  await openPhone({ email: plant.member.email, password: "a second password" });
});

test("deactivation signs the user out and lists their unassigned work", async ({
  plant,
  openPhone,
}) => {
  await createProject(plant.lead, "Valve housing");
  const leadPage = await openPhone(plant.lead);
  const adminPage = await openPhone(plant.admin, "/admin/users");

  await pressButton(adminPage, /Lena Tran/);
  await pressMenuAction(adminPage, "Deactivate user");
  await pressButton(adminPage, "Deactivate");

  await expect(findButton(leadPage, "Sign in")).toBeVisible();
  await expect(findText(leadPage, /deactivated/)).toBeVisible();
  await expect(findText(adminPage, "Unassigned work")).toBeVisible();
  await expect(findButton(adminPage, /^Valve housing/)).toBeVisible();
});

test("a reactivated user can sign in again", async ({ plant, openPhone }) => {
  await deactivateUser(plant.admin, plant.lead);
  const adminPage = await openPhone(plant.admin, `/admin/users/${plant.lead.id}`);

  await pressButton(adminPage, "Reactivate user");

  await expect(findText(adminPage, "Lena Tran can sign in again")).toBeVisible();
  await expect(findText(await openPhone(plant.lead), /^Good \w+, Lena$/)).toBeVisible();
});

test("an invitation that starts from a department is for that department", async ({
  plant,
  openPhone,
}) => {
  const { id } = await plant.admin.post<Department>("/departments", { name: "Paint shop" });
  const page = await openPhone(plant.admin, `/admin/departments/${id}`);

  await pressButton(page, "Invite someone");

  await expect(findButton(page, "Department: Paint shop")).toBeVisible();
});

test("a department without a head gets one from its member list", async ({ plant, openPhone }) => {
  await deactivateUser(plant.admin, plant.head);
  const page = await openPhone(plant.admin, "/admin/departments");
  await pressButton(page, /^Machining/);

  await pressButton(page, /Lena Tran/);
  await pressButton(page, "Edit user");
  await pickOption(page, "Role", "Department head");
  await pressButton(page, "Save changes");
  await expect(findButton(page, "Edit user")).toBeVisible();
  await pressButton(page, "Back");
  await expect(findButton(page, "Head: Lena Tran")).toBeVisible();
  await pressButton(page, "Save changes");

  await expect(findButton(page, /Head: Lena Tran$/)).toContainText("Machining");
});

test("a finished set-up step opens its list", async ({ plant, openPhone }) => {
  const page = await openPhone(plant.admin);

  await pressButton(page, /^Add a department/);

  await expect(findButton(page, /^Machining/)).toBeVisible();
});

test("an administrator changes a user's role", async ({ plant, openPhone }) => {
  const page = await openPhone(plant.admin, `/admin/users/${plant.member.id}`);

  await pressButton(page, "Edit user");
  await pickOption(page, "Role", "Project lead");
  await pressButton(page, "Save changes");

  await expect.poll(async () => (await plant.member.get<Me>("/me")).role).toBe("lead");
});

test("Change server refuses an address that does not serve the API", async ({ openPhone }) => {
  const page = await openPhone();
  await pressButton(page, "Change server");

  await findField(page, "Server address").fill(new URL(page.url()).origin);
  await pressButton(page, "Connect");

  await expect(findText(page, "This address answered, but not as a Rondel server.")).toBeVisible();
});

test("Change server accepts an address with a trailing slash", async ({ server, openPhone }) => {
  const page = await openPhone();
  await pressButton(page, "Change server");

  await findField(page, "Server address").fill(`${server.url}/`);
  await pressButton(page, "Connect");

  await expect(findText(page, `${server.url} ·`)).toBeVisible();
});
