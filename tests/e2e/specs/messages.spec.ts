import type { Node } from "@/api/generated/endpoints";
import { expect, test } from "../support/fixtures";
import { findButton, findText, pressButton, pressTab } from "../support/phone";
import { createNode, createProject } from "../support/planning";
import { getDate, type Plant } from "../support/plant";

/** Creates a node that is due tomorrow, which sends its owner, the member, an assignment. */
async function assignNode({ lead, member }: Plant): Promise<Node> {
  return createNode(lead, await createProject(lead, "Valve housing"), {
    title: "Gauge study",
    ownerId: member.id,
    dueDate: getDate(1),
  });
}

test("acceptance 9: the daily job reminds the owner under project management", async ({
  plant,
  openPhone,
}) => {
  const reminderText = "Gauge study (PR-1) is due tomorrow.";
  await assignNode(plant);
  const adminPage = await openPhone(plant.admin, "/admin");

  await pressButton(adminPage, "Send reminders now");
  await expect(findText(adminPage, /^1 reminder sent/)).toBeVisible();

  const page = await openPhone(plant.member, "/projects");
  await expect(findText(page, reminderText)).toBeVisible();
  await pressButton(page, "Back");
  await pressTab(page, "Messages");
  await pressTab(page, "Changes");
  await expect(findText(page, "You have no messages under Changes.")).toBeVisible();
  await pressTab(page, "Project management");
  await expect(findText(page, reminderText)).toBeVisible();
});

test("a message opens its item and becomes read", async ({ plant, openPhone }) => {
  const page = await openPhone(plant.member, "/messages");
  const node = await assignNode(plant);
  await expect(page.getByRole("tab", { name: "Messages, 1 unread" })).toBeVisible();

  await pressButton(page, /Gauge study/);

  await expect(page).toHaveURL(new RegExp(`/nodes/${node.id}$`));
  await pressButton(page, "Back");
  await expect(findText(page, "You are up to date")).toBeVisible();
});

test("marking one message read lowers the count", async ({ plant, openPhone }) => {
  await assignNode(plant);
  await assignNode(plant);
  const page = await openPhone(plant.member, "/messages");

  await pressButton(page, "Mark as read");

  await expect(findText(page, "1 unread")).toBeVisible();
});

test("marking all messages read clears the count", async ({ plant, openPhone }) => {
  await assignNode(plant);
  await assignNode(plant);
  const page = await openPhone(plant.member, "/messages");

  await pressButton(page, "Mark all as read");

  await expect(findText(page, "You are up to date")).toBeVisible();
});

test("a Home tile shows its count and opens its module", async ({ plant, openPhone }) => {
  await assignNode(plant);
  const page = await openPhone(plant.member);
  await expect(findButton(page, "Plan: 1 open node")).toBeVisible();

  await pressButton(page, "Act: 1 unread");

  await expect(page).toHaveURL(/\/messages$/);
});

test("Home lists the open nodes of a user who has no decision to make", async ({
  plant,
  openPhone,
}) => {
  await assignNode(plant);
  const page = await openPhone(plant.member);

  await pressButton(page, /^Gauge study/);

  await expect(findButton(page, "Start work")).toBeVisible();
});
