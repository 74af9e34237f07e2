import { expect, test } from "../support/fixtures";
import { findButton, findText, pressButton } from "../support/phone";
import { createNode, createProject } from "../support/planning";
import { getDate, type Plant } from "../support/plant";

async function createMemberNodes({ lead, member }: Plant) {
  const project = await createProject(lead);
  const ownerId = member.id;
  await createNode(lead, project, { title: "Control plan", ownerId, dueDate: getDate(-2) });
  await createNode(lead, project, { title: "Run at rate", ownerId, dueDate: getDate(20) });
}

test("a count in the member table opens the nodes that it counts", async ({ plant, openPhone }) => {
  await createMemberNodes(plant);
  const page = await openPhone(plant.head, "/monitoring");
  await expect(findButton(page, "Jonas Okafor, Assigned: 2")).toBeVisible();

  await pressButton(page, "Jonas Okafor, Overdue: 1");

  await expect(findText(page, "Control plan")).toBeVisible();
  await expect(findText(page, "Run at rate")).toBeHidden();
});

test("touching a department in the chart shows its figures", async ({ plant, openPhone }) => {
  await plant.admin.post("/departments", { name: "Assembly" });
  const page = await openPhone(plant.manager, "/monitoring");
  await expect(findText(page, "0 of 4 members have a node")).toBeVisible();

  const chart = page.getByRole("img", { name: /^Assembly: participation/ });
  await chart.click({ position: { x: 80, y: 80 } });

  await expect(findText(page, "No members")).toBeVisible();
  await expect(findText(page, "Jonas Okafor")).toBeHidden();
});

test("a department's performance opens its due nodes", async ({ plant, openPhone }) => {
  await createMemberNodes(plant);
  const page = await openPhone(plant.manager, "/monitoring");

  await pressButton(page, /^Performance 0 of 1 due node/);

  await expect(findText(page, "Control plan")).toBeVisible();
  await expect(findText(page, "Run at rate")).toBeHidden();
});

test("the chart pages through more than five departments", async ({ plant, openPhone }) => {
  for (const name of ["Assembly", "Casting", "Paint shop", "Packing", "Welding"]) {
    await plant.admin.post("/departments", { name });
  }
  const page = await openPhone(plant.manager, "/monitoring");
  await expect(findText(page, "1–3 of 6")).toBeVisible();

  await pressButton(page, "Next departments");

  await expect(page.getByRole("radio", { name: /^Packing/ })).toBeChecked();
  await expect(findText(page, "No members")).toBeVisible();
});
