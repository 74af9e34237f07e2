import type { Node, Project, ProjectPage } from "@/api/generated/endpoints";
import { expect, test } from "../support/fixtures";
import {
  findButton,
  findField,
  findStep,
  findText,
  pickDate,
  pickOption,
  pressButton,
  pressMenuAction,
  pressTab,
} from "../support/phone";
import { createNode, createProject, deactivateUser, submitNode } from "../support/planning";
import { getDate } from "../support/plant";

test("acceptance 3: a project with one of four nodes accepted shows 25%", async ({
  plant,
  openPhone,
}) => {
  const page = await openPhone(plant.lead);
  await pressTab(page, "Plan");
  await pressButton(page, "Plan a new project");
  await findField(page, "Title").fill("Valve housing V2");
  await pickDate(page, "Due date", getDate(60));
  await pressButton(page, "Create project");
  await expect(findText(page, "No nodes yet")).toBeVisible();

  await pressButton(page, "New node");
  for (const title of ["Design FMEA", "Control plan", "Run at rate"]) {
    await findField(page, "Title").fill(title);
    await pressButton(page, "Add another");
    await expect(findField(page, "Title")).toHaveValue("");
  }
  await findField(page, "Title").fill("Burst test");
  await pressButton(page, "Create node");
  await pressButton(page, "Start work");
  await pressButton(page, "Submit for review");
  await pressButton(page, "Accept as done");
  await expect(findStep(page, "Done")).toBeVisible();
  await pressButton(page, "Back");

  await expect(findText(page, "1 of 4 nodes done")).toBeVisible();
  await expect(findText(page, "25%")).toBeVisible();
});

test("acceptance 4: a member sees no editing controls on another user's node", async ({
  plant,
  openPhone,
}) => {
  const colleague = await plant.addUser("member", "Ari Silva");
  const node = await createNode(plant.lead, await createProject(plant.lead), {
    title: "Packaging trial",
    ownerId: colleague.id,
    data: { "Drop height": "0.8 m" },
  });
  const editingControls = ["Edit data", "Add a file", "Start work"];

  const ownerPage = await openPhone(colleague, `/nodes/${node.id}`);
  const page = await openPhone(plant.member, `/nodes/${node.id}`);

  for (const name of editingControls) await expect(findButton(ownerPage, name)).toBeVisible();
  await expect(findText(page, "0.8 m")).toBeVisible();
  await expect(findText(page, "No files are attached.")).toBeVisible();
  for (const name of [...editingControls, "More actions"]) {
    await expect(findButton(page, name)).toBeHidden();
  }
});

test("a link to the edit form of another user's node shows no form", async ({
  plant,
  openPhone,
}) => {
  const node = await createNode(plant.lead, await createProject(plant.lead), {
    title: "Burst test",
  });

  const page = await openPhone(plant.member, `/nodes/${node.id}/edit`);

  await expect(findText(page, "Not available")).toBeVisible();
});

test("a rejected node shows the comment and can be resumed", async ({ plant, openPhone }) => {
  const node = await createNode(plant.lead, await createProject(plant.lead), {
    title: "Packaging trial",
    ownerId: plant.member.id,
  });
  await submitNode(plant.member, node);
  const leadPage = await openPhone(plant.lead, `/nodes/${node.id}`);
  await pressButton(leadPage, "Reject");
  await findField(leadPage, "What needs to change?").fill("Add dividers.");
  await pressButton(leadPage, "Reject");
  await expect(findText(leadPage, "Waiting for Jonas Okafor")).toBeVisible();

  const page = await openPhone(plant.member, `/nodes/${node.id}`);
  await expect(findText(page, "Add dividers.").first()).toBeVisible();
  await pressButton(page, "Resume work");

  await expect(findButton(page, "Submit for review")).toBeVisible();
});

test("the data editor renames, removes and adds fields in the typed order", async ({
  plant,
  openPhone,
}) => {
  const node = await createNode(plant.lead, await createProject(plant.lead), {
    title: "Gauge R&R study",
    ownerId: plant.member.id,
    data: { Draft: "Yes", Gage: "Micrometer 04" },
  });
  const page = await openPhone(plant.member, `/nodes/${node.id}`);

  await pressButton(page, "Edit data");
  await pressButton(page, "Remove field 1");
  await findField(page, "Name 1").fill("Gauge");
  await pressButton(page, "Add a field");
  await findField(page, "Name 2").fill("%GRR");
  await findField(page, "Value 2").fill("8.4");
  await pressButton(page, "Save data");

  await expect(findText(page, "8.4")).toBeVisible();
  const { data, dataKeys } = await plant.member.get<Node>(`/nodes/${node.id}`);
  expect(data).toEqual({ Gauge: "Micrometer 04", "%GRR": "8.4" });
  expect(dataKeys).toEqual(["Gauge", "%GRR"]);
});

test("a node is listed under the milestone that its form chose", async ({ plant, openPhone }) => {
  const project = await createProject(plant.lead);
  await createNode(plant.lead, project, { title: "Burst test" });
  const page = await openPhone(plant.lead, `/projects/${project.id}`);
  await pressButton(page, "Add a milestone");
  await findField(page, "Title").fill("Design freeze");
  await pickDate(page, "Due date", getDate(10));
  await pressButton(page, "Create milestone");
  await expect(page.getByRole("heading", { name: "No milestone" })).toBeVisible();

  await pressButton(page, /Burst test/);
  await pressMenuAction(page, "Edit node");
  await pickOption(page, "Milestone", "Design freeze");
  await pressButton(page, "Save changes");
  await expect(findText(page, "PR-1 · Design freeze")).toBeVisible();
  await pressButton(page, "Back");

  await expect(page.getByRole("heading", { name: "Design freeze" })).toBeVisible();
});

test("Add another keeps the form open for the next milestone", async ({ plant, openPhone }) => {
  const project = await createProject(plant.lead);
  const page = await openPhone(plant.lead, `/projects/${project.id}`);
  await pressButton(page, "Add a milestone");
  await findField(page, "Title").fill("Design freeze");
  await pickDate(page, "Due date", getDate(10));

  await pressButton(page, "Add another");
  await expect(findField(page, "Title")).toHaveValue("");
  await findField(page, "Title").fill("Start of production");
  await pickDate(page, "Due date", getDate(50));
  await pressButton(page, "Create milestone");

  await expect(findText(page, "Design freeze")).toBeVisible();
  await expect(findText(page, "Start of production")).toBeVisible();
});

test("deleting a project's only node resets its progress", async ({ plant, openPhone }) => {
  const project = await createProject(plant.lead);
  const node = await createNode(plant.lead, project, { title: "Burst test" });
  const { version } = await submitNode(plant.lead, node);
  await plant.lead.post(`/nodes/${node.id}/transitions`, { state: "done", version });
  const page = await openPhone(plant.lead, `/projects/${project.id}`);

  await pressButton(page, /Burst test/);
  await pressMenuAction(page, "Delete node");
  await pressButton(page, "Delete");

  await expect(findText(page, "No nodes yet")).toBeVisible();
  await expect(findText(page, "0%")).toBeVisible();
});

test("a project is deleted after a confirmation with its counts", async ({ plant, openPhone }) => {
  const project = await createProject(plant.lead);
  await createNode(plant.lead, project, { title: "Burst test" });
  await createNode(plant.lead, project, { title: "Control plan" });
  const page = await openPhone(plant.lead, "/projects");

  await pressButton(page, /^Valve housing V2/);
  await pressMenuAction(page, "Delete project");
  await expect(page.getByRole("dialog")).toContainText("Milestones0Nodes2Outputs0Files0");
  await pressButton(page, "Delete project");

  await expect(findText(page, "No projects yet")).toBeVisible();
  expect((await plant.lead.get<ProjectPage>("/projects")).items).toEqual([]);
});

test("a head reassigns a deactivated user's node", async ({ plant, openPhone }) => {
  const formerOwner = await plant.addUser("member", "Ari Silva");
  const node = await createNode(plant.lead, await createProject(plant.lead), {
    title: "Run at rate",
    ownerId: formerOwner.id,
  });
  await deactivateUser(plant.admin, formerOwner);
  const page = await openPhone(plant.head, "/plan");

  await pressButton(page, "View");
  await pressButton(page, /Run at rate/);
  await pressButton(page, "Reassign");
  await page.getByRole("radio", { name: "Jonas Okafor" }).click();

  await expect(findText(page, "Waiting for Jonas Okafor")).toBeVisible();
  expect((await plant.head.get<Node>(`/nodes/${node.id}`)).ownerId).toBe(plant.member.id);
});

test("a head reassigns a deactivated user's project to anyone but a member", async ({
  plant,
  openPhone,
}) => {
  const { id } = await createProject(plant.lead);
  await deactivateUser(plant.admin, plant.lead);
  const page = await openPhone(plant.head, `/projects/${id}`);

  await pressButton(page, "Reassign");
  await expect(page.getByRole("radio")).toHaveText([/Mira/, /Nadia/, /Victor/]);
  await page.getByRole("radio", { name: "Mira Haddad" }).click();

  await expect(findText(page, "Reassigned to Mira Haddad")).toBeVisible();
  expect((await plant.head.get<Project>(`/projects/${id}`)).ownerId).toBe(plant.head.id);
});

test("a submitted node without a lead links to its project's reassignment", async ({
  plant,
  openPhone,
}) => {
  const node = await createNode(plant.lead, await createProject(plant.lead), {
    title: "Burst test",
    ownerId: plant.member.id,
  });
  await submitNode(plant.member, node);
  await deactivateUser(plant.admin, plant.lead);
  const page = await openPhone(plant.head, `/nodes/${node.id}`);

  await pressButton(page, "Open project");

  await expect(findButton(page, "Reassign")).toBeVisible();
});

test("a member finds a teammate's project under Team", async ({ plant, openPhone }) => {
  await createProject(plant.lead);
  const page = await openPhone(plant.member, "/projects");
  await expect(findText(page, "No projects yet")).toBeVisible();

  await pressTab(page, "Team");

  await expect(findText(page, "Valve housing V2")).toBeVisible();
});

test("the Plan tab shows the team's projects to a manager who is in none", async ({
  plant,
  openPhone,
}) => {
  await createProject(plant.lead);

  const page = await openPhone(plant.manager, "/plan");

  await expect(findText(page, "Team projects")).toBeVisible();
  await expect(findButton(page, /^Valve housing V2/)).toBeVisible();
});

test("a member opens a teammate's node from the team board", async ({ plant, openPhone }) => {
  await createNode(plant.lead, await createProject(plant.lead), { title: "Control plan" });
  const page = await openPhone(plant.member, "/team-board");

  await pressButton(page, /^Control plan/);

  await expect(findText(page, "Waiting for Lena Tran")).toBeVisible();
});

test.describe("on a phone at UTC−8", () => {
  test.use({ timezoneId: "Etc/GMT+8" });

  test("a due date shows the stored calendar date", async ({ plant, openPhone }) => {
    const node = await createNode(plant.lead, await createProject(plant.lead), {
      title: "Burst test",
      dueDate: "2099-03-10",
    });

    const page = await openPhone(plant.lead, `/nodes/${node.id}`);

    expect(await page.evaluate(() => new Date().getTimezoneOffset())).toBe(480);
    await expect(findText(page, "Due 10 Mar 2099")).toBeVisible();
    await pressMenuAction(page, "Edit node");
    await expect(findButton(page, "Due date: Tuesday 10 March 2099")).toBeVisible();
  });
});
