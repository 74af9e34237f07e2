import type { Page } from "@playwright/test";
import { register, submitInvitationCode, waitForCode } from "../support/accounts";
import { expect, test } from "../support/fixtures";
import {
  findButton,
  findField,
  findStep,
  findText,
  pickDate,
  pickOption,
  pressButton,
  pressTab,
} from "../support/phone";
import { getDate } from "../support/plant";

async function sendInvitation(page: Page, email: string, roleLabel: string) {
  await pressButton(page, "Invite someone");
  await findField(page, "E-mail").fill(email);
  await pickOption(page, "Role", roleLabel);
  await pickOption(page, "Department", "Machining");
  await pressButton(page, "Send invitation");
  await expect(findText(page, "Invitation sent")).toBeVisible();
  await pressButton(page, "Done");
}

test("one quality cycle runs through the screens, from an empty database to a closed topic", async ({
  mailbox,
  openPhone,
}) => {
  test.setTimeout(600_000);

  async function acceptInvitation(email: string, displayName: string) {
    const page = await openPhone();
    await pressButton(page, "I have an invitation code");
    await submitInvitationCode(page, await waitForCode(mailbox, email), displayName);
    return page;
  }

  await test.step("the administrator sets up the plant", async () => {
    const admin = await openPhone();
    await register(admin, "Nadia Petrov", "nadia@example.com");
    await findField(admin, "Organisation name").fill("Northgate Valves");
    await pressButton(admin, "Create organisation");
    await pressButton(admin, "Profile");
    await pressButton(admin, /^Admin/);
    await pressButton(admin, /^Departments/);
    await pressButton(admin, "New department");
    await findField(admin, "Name").fill("Machining");
    await pressButton(admin, "Create department");
    await expect(findButton(admin, /^Machining/)).toBeVisible();
    await pressButton(admin, "Back");
    await pressButton(admin, /^Invitations/);
    await sendInvitation(admin, "mira@example.com", "Department head");
    await sendInvitation(admin, "lena@example.com", "Project lead");
  });

  const head = await acceptInvitation("mira@example.com", "Mira Haddad");
  const lead = await acceptInvitation("lena@example.com", "Lena Tran");

  await test.step("plan: the lead creates a project and a template", async () => {
    await pressTab(lead, "Plan");
    await pressButton(lead, "Plan a new project");
    await findField(lead, "Title").fill("Valve housing V2");
    await pickDate(lead, "Due date", getDate(60));
    await pressButton(lead, "Create project");
    await pressTab(lead, "Outputs");
    await pressButton(lead, "New output");
    await findField(lead, "Title").fill("Final inspection");
    await pressButton(lead, "Add field");
    await findField(lead, "Label").fill("Gap");
    await findField(lead, "Maximum").fill("10");
    await findField(lead, "Unit").fill("mm");
    await pressButton(lead, "Create output");
    await expect(findText(lead, "Fields · Version 1")).toBeVisible();
    await pressButton(lead, "Back");
    await pressButton(lead, "Back");
  });

  await test.step("do: the lead enters an out-of-spec record", async () => {
    await pressTab(lead, "Do");
    await pressButton(lead, /^Quality data/);
    await pressButton(lead, "Enter a record");
    await pressButton(lead, /^Final inspection/);
    await findField(lead, "Gap").fill("12");
    await pressButton(lead, "Save record");
    await pressButton(lead, "Save anyway");
    await expect(findButton(lead, /^Gap 12 mm.*Out of spec/)).toBeVisible();
    await pressButton(lead, "Back");
  });

  await test.step("check: the head reviews it from Messages and raises a topic", async () => {
    await pressTab(head, "Messages");
    await pressButton(head, /Gap 12 mm \(Final inspection\)/);
    await pressButton(head, "Review record");
    await head.getByRole("radio", { name: "Rework" }).click();
    await findField(head, "Comment").fill("Grind the batch again");
    await pressButton(head, "Save review");
    await pressButton(head, "Start an improvement topic");
    await expect(findField(head, "Title")).toHaveValue("Gap out of spec");
    await pickOption(head, "Owner", "Lena Tran");
    await pressButton(head, "Create topic");
    await expect(findText(head, "Waiting for Lena Tran")).toBeVisible();
  });

  await test.step("act: the lead fixes the cause, and the head closes the topic", async () => {
    await pressTab(lead, "Messages");
    await pressButton(lead, /Gap out of spec/);
    await pressButton(lead, "Start work");
    await expect(findStep(lead, "In progress")).toBeVisible();
    await pressButton(lead, "Add task");
    await findField(lead, "Task").fill("Replace the worn fixture");
    await pressButton(lead, "Add task");
    await lead.getByRole("checkbox", { name: "Replace the worn fixture" }).click();
    await pressButton(lead, "Submit to Mira for review");

    await pressButton(head, "Close topic");
    await head.getByRole("radio", { name: "Effective", exact: true }).click();
    await pressButton(head, "Confirm and close");
  });

  await expect(findStep(lead, "Closed")).toBeVisible();
  await expect(findText(lead, "The fix was effective")).toBeVisible();
});
