import type { Route } from "@playwright/test";
import type { Topic, TopicState, User } from "@/api/generated/endpoints";
import { expect, test } from "../support/fixtures";
import {
  findButton,
  findField,
  findStep,
  findText,
  pickOption,
  pressButton,
  pressMenuAction,
  pressTab,
} from "../support/phone";
import { getDate, type ApiUser } from "../support/plant";
import { createRecord, createTemplate } from "../support/records";

function createTopic(owner: ApiUser, overrides: object = {}) {
  const input = { title: "Oversize bores", kind: "inspection", dueDate: getDate(30) };
  return owner.post<Topic>("/topics", { ...input, ...overrides });
}

async function createSubmittedTopic(owner: ApiUser, overrides: object = {}) {
  const transitionTopic = ({ id, version }: Topic, state: TopicState) =>
    owner.post<Topic>(`/topics/${id}/transitions`, { state, version });
  const started = await transitionTopic(await createTopic(owner, overrides), "in_progress");
  return transitionTopic(started, "in_review");
}

test("a topic goes from creation to closure", async ({ plant, openPhone }) => {
  const owner = await openPhone(plant.lead, "/topics");
  await pressButton(owner, "New topic");
  await findField(owner, "Title").fill("Oversize bores");
  await pressButton(owner, "Add people");
  await owner.getByRole("radio", { name: "Jonas Okafor" }).click();
  await pressButton(owner, "Close");
  await pressButton(owner, "Create topic");
  await pressButton(owner, "Start work");

  await expect(findStep(owner, "In progress")).toBeVisible();
  await pressButton(owner, "Ask why, five times");
  await findField(owner, "Why 1").fill("The reamer was worn");
  await pressButton(owner, "Ask why again");
  await findField(owner, "Why 2").fill("No tool counter");
  await pressButton(owner, "Save root cause");
  await pressButton(owner, "Add task");
  await findField(owner, "Task").fill("Fit a tool counter");
  await pressButton(owner, "Add task");
  await expect(findText(owner, "1 task still open")).toBeVisible();
  await expect(findButton(owner, "Submit to Mira for review")).toBeDisabled();
  await owner.getByRole("checkbox", { name: "Fit a tool counter" }).click();
  await pressButton(owner, "Submit to Mira for review");

  const reviewer = await openPhone(plant.head, "/topics");
  await pressButton(reviewer, /Oversize bores.*Your turn/);
  await pressButton(reviewer, "Close topic");
  await reviewer.getByRole("radio", { name: "Effective", exact: true }).click();
  await pressButton(reviewer, "Confirm and close");

  await expect(findText(owner, "The fix was effective")).toBeVisible();
  await expect(findText(owner, "No tool counter")).toBeVisible();
  await expect(findText(owner, "Jonas Okafor")).toBeVisible();
});

test("a returned topic shows the reviewer's comment", async ({ plant, openPhone }) => {
  const topic = await createSubmittedTopic(plant.lead);
  const page = await openPhone(plant.head, `/topics/${topic.id}`);

  await pressButton(page, "Return");
  await findField(page, "What is missing?").fill("Add a preventive task");
  await pressButton(page, "Return topic");

  await expect(findText(page, "Returned for more work").first()).toBeVisible();
  await expect(findText(page, "Add a preventive task").first()).toBeVisible();
});

test("a deactivated reviewer is replaced during review", async ({ plant, openPhone }) => {
  const topic = await createSubmittedTopic(plant.lead, { reviewerId: plant.member.id });
  const { version } = await plant.admin.get<User>(`/users/${plant.member.id}`);
  await plant.admin.patch(`/users/${plant.member.id}`, { version, active: false });
  const page = await openPhone(plant.lead, `/topics/${topic.id}`);

  await pressButton(page, "Reassign");
  await page.getByRole("radio", { name: "Mira Haddad" }).click();

  await expect(findText(page, "Waiting for Mira Haddad")).toBeVisible();
});

test("a task's owner edits it without managing the topic", async ({ plant, openPhone }) => {
  const topic = await createTopic(plant.lead);
  await plant.lead.post(`/topics/${topic.id}/tasks`, { title: "Sort", ownerId: plant.member.id });
  const page = await openPhone(plant.member, `/topics/${topic.id}`);

  await pressButton(page, /^Sort/);
  await pickOption(page, "Type", "Containment");
  await pressButton(page, "Save changes");

  await expect(findButton(page, /^Sort.*Containment/)).toBeVisible();
  await expect(findButton(page, "Edit topic")).toBeHidden();
});

test("a ticked task stays busy until the topic has been read again", async ({
  plant,
  openPhone,
}) => {
  const topic = await createTopic(plant.lead);
  await plant.lead.post(`/topics/${topic.id}/tasks`, { title: "Sort" });
  const page = await openPhone(plant.lead, `/topics/${topic.id}`);
  const checkbox = page.getByRole("checkbox", { name: "Sort" });
  await expect(checkbox).toBeVisible();
  const pendingRoutes: Route[] = [];
  await page.route(`**/topics/${topic.id}`, (route) => void pendingRoutes.push(route));

  await checkbox.click();
  await expect.poll(() => pendingRoutes.length).toBeGreaterThan(0);

  await expect(checkbox).toBeHidden();
  await page.unrouteAll({ behavior: "ignoreErrors" });
  await expect(checkbox).toBeChecked();
});

test("a task of an overdue topic is due today by default", async ({ plant, openPhone }) => {
  const topic = await createTopic(plant.lead, { dueDate: getDate(-3) });
  const page = await openPhone(plant.lead, `/topics/${topic.id}`);

  await pressButton(page, "Add task");
  await findField(page, "Task").fill("Sort");
  await pressButton(page, "Add task");

  await expect(findButton(page, /^Sort.*Due today/)).toBeVisible();
});

test("an ineffective fix leads to a follow-up topic on the same source", async ({
  plant,
  openPhone,
}) => {
  const { id: outputId } = await createTemplate(plant);
  const record = await createRecord(plant, { outputId, values: { gap: 12 } });
  const source = { type: "record", id: record.id };
  const { id, version } = await createSubmittedTopic(plant.lead, { source });
  await plant.head.post(`/topics/${id}/transitions`, {
    state: "closed",
    version,
    isEffective: false,
  });
  const page = await openPhone(plant.lead, `/topics/${id}`);

  await pressButton(page, "Start a follow-up topic");

  await expect(findField(page, "Title")).toHaveValue("Gap out of spec");
});

test("a task is deleted from its form", async ({ plant, openPhone }) => {
  const topic = await createTopic(plant.lead);
  await plant.lead.post(`/topics/${topic.id}/tasks`, { title: "Sort" });
  const page = await openPhone(plant.lead, `/topics/${topic.id}`);
  await pressButton(page, /^Sort/);

  await pressMenuAction(page, "Delete task");
  await pressButton(page, "Delete");

  await expect(findText(page, /^Add tasks that contain/)).toBeVisible();
});

test("the list follows the module and role filters", async ({ plant, openPhone }) => {
  await createTopic(plant.lead);
  await createTopic(plant.lead, { title: "Late plans", kind: "rd_schedule" });
  await createTopic(plant.member, { title: "Handle cracks", kind: "rd_design" });
  const page = await openPhone(plant.lead, "/topics");

  await pressTab(page, "R&D");
  await pickOption(page, "My role", "Owner");

  await expect(findText(page, "Late plans")).toBeVisible();
  await expect(findText(page, /Oversize bores|Handle cracks/)).toHaveCount(0);
});

test("the export follows the list's filters", async ({ plant, openPhone }) => {
  const page = await openPhone(plant.lead, "/topics");
  await pressTab(page, "R&D");
  await pickOption(page, "My role", "Owner");

  const request = page.waitForRequest(/exports\/topics/);
  await pressMenuAction(page, "Export to Excel");
  const { searchParams } = new URL((await request).url());
  expect(Object.fromEntries(searchParams)).toEqual({ module: "rd_improvement", role: "owner" });
});
