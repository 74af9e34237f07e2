import { test as emptyPlantTest } from "../support/fixtures";
import { findText, openPath, pressButton, pressMenuAction, pressTab } from "../support/phone";
import { createNode, createProject, deactivateUser, submitNode } from "../support/planning";
import { getDate } from "../support/plant";
import { capture, captureLayouts, captureStates, test } from "../support/screenshots";

test("plan tab", async ({ openDemo }) => {
  const page = await openDemo("head", "/plan");
  await captureStates(page, "plan/tab");
});

test("plan tab of a user without projects", async ({ openDemo }) => {
  await capture(await openDemo("admin", "/plan"), "plan/tab--team-projects");
});

test("project list", async ({ openDemo }) => {
  const page = await openDemo("head", "/projects");
  await captureStates(page, "plan/projects");

  await pressButton(page, "New project");
  await pressButton(page, "Create project");
  await capture(page, "plan/new-project--invalid");

  await openPath(page, "/projects?search=true");
  await page.getByRole("searchbox").fill("turbine");
  await findText(page, "No matches").waitFor();
  await capture(page, "plan/projects--no-match");
});

test("project", async ({ openDemo }) => {
  const page = await openDemo("head", "/projects");
  await pressButton(page, /^Valve housing V2/);
  for (const tab of ["Outputs", "Team", "History", "Nodes"]) {
    await pressTab(page, tab);
    await capture(page, `plan/project--${tab.toLowerCase()}`);
  }

  await pressMenuAction(page, "Delete project");
  await capture(page, "plan/project--delete");
  await pressButton(page, "Cancel");
  await captureStates(page, "plan/project");
});

test("milestones", async ({ openDemo }) => {
  const page = await openDemo("head", "/projects");
  await pressButton(page, /^Valve housing V2/);
  await pressButton(page, "Edit milestones");
  await captureStates(page, "plan/milestones");
});

test("node", async ({ openDemo }) => {
  const page = await openDemo("head", "/nodes?state=submitted");
  await pressButton(page, /^Gauge R&R study/);
  await pressButton(page, "Reject");
  await capture(page, "plan/node--reject");
  await pressButton(page, "Close");
  await captureStates(page, "plan/node");

  await openPath(page, "/nodes?state=rejected");
  await pressButton(page, /^Packaging trial/);
  await capture(page, "plan/node--rejected");

  await openPath(page, "/nodes?unassigned=true");
  await pressButton(page, /^Run at rate/);
  await capture(page, "plan/node--unassigned");
  await pressButton(page, "Reassign");
  await capture(page, "plan/node--reassign");
});

emptyPlantTest("node of a project without a lead", async ({ plant, openPhone }) => {
  const node = await createNode(plant.lead, await createProject(plant.lead), {
    title: "Control plan",
    ownerId: plant.member.id,
  });
  await submitNode(plant.member, node);
  await deactivateUser(plant.admin, plant.lead);
  await captureLayouts(await openPhone(plant.head, `/nodes/${node.id}`), "plan/node-without-lead");
});

test("node list", async ({ openDemo }) => {
  const page = await openDemo("manager", "/nodes?open=true");
  await captureStates(page, "plan/nodes");
});

test("team board", async ({ openDemo }) => {
  const page = await openDemo("head", "/team-board");
  await captureStates(page, "plan/team-board");
});

test("monitoring", async ({ openDemo }) => {
  const page = await openDemo("manager", "/monitoring");
  await captureStates(page, "plan/monitoring");
});

test("monitoring of one department", async ({ openDemo }) => {
  const page = await openDemo("head", "/monitoring");
  await capture(page, "plan/monitoring--head");
});

emptyPlantTest("empty planning screens", async ({ plant, openPhone }) => {
  const page = await openPhone(plant.lead);
  await openPath(page, "/plan");
  await capture(page, "plan/tab--empty");
  for (const name of ["projects", "nodes", "team-board"]) {
    await openPath(page, `/${name}`);
    await capture(page, `plan/${name}--empty`);
  }
  const { id } = await createProject(plant.lead);
  await openPath(page, `/projects/${id}`);
  await capture(page, "plan/project--empty");
  await pressTab(page, "Team");
  await capture(page, "plan/project--team-empty");
  await openPath(page, `/projects/${id}/milestones`);
  await capture(page, "plan/milestones--empty");
  await openPath(page, "/nodes?overdue=true");
  await capture(page, "plan/nodes--no-match");
});

emptyPlantTest("monitoring of many departments", async ({ plant, openPhone }) => {
  for (let number = 1; number <= 20; number++) {
    await plant.admin.post("/departments", { name: `Assembly line ${number}` });
  }
  await createNode(plant.lead, await createProject(plant.lead), { title: "Control plan" });
  await capture(await openPhone(plant.manager, "/monitoring"), "plan/monitoring--many-departments");
});

emptyPlantTest("planning screens with long titles", async ({ plant, openPhone }) => {
  const title = "Validate the high-pressure valve housing ".repeat(5).slice(0, 200);
  const project = await createProject(plant.lead, title);
  const milestone = await plant.lead.post<{ id: string }>(`/projects/${project.id}/milestones`, {
    title,
    dueDate: getDate(-3),
  });
  const node = await createNode(plant.lead, project, {
    title,
    milestoneId: milestone.id,
    data: { [title]: title },
  });
  const page = await openPhone(plant.lead);
  await page.setViewportSize({ width: 320, height: 640 });
  const pathsByName = {
    tab: "/plan",
    projects: "/projects",
    project: `/projects/${project.id}`,
    node: `/nodes/${node.id}`,
    "new-node": `/projects/${project.id}/nodes/new`,
    "team-board": "/team-board",
    milestones: `/projects/${project.id}/milestones`,
    nodes: "/nodes",
  };
  for (const [name, path] of Object.entries(pathsByName)) {
    await openPath(page, path);
    await capture(page, `plan/${name}--long`);
  }
});
