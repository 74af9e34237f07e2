import type { DepartmentPage } from "@/api/generated/endpoints";
import { expect, test } from "../support/fixtures";
import { findField, findText, pressButton, pressMenuAction } from "../support/phone";
import { createTemplate } from "../support/records";

test("a list shows a new item after its form is saved", async ({ plant, openPhone }) => {
  const page = await openPhone(plant.admin, "/admin/departments");
  await pressButton(page, "New department");

  await findField(page, "Name").fill("Paint shop");
  await pressButton(page, "Create department");

  await expect(findText(page, "Paint shop")).toBeVisible();
});

test("a refused form shows the message, keeps its values and stores nothing", async ({
  plant,
  openPhone,
}) => {
  const page = await openPhone(plant.admin, "/admin/departments/new");

  await findField(page, "Name").fill("machining");
  await pressButton(page, "Create department");

  await expect(findText(page, "A department with this name already exists.")).toBeVisible();
  await expect(findField(page, "Name")).toHaveValue("machining");
  expect((await plant.admin.get<DepartmentPage>("/departments")).items).toHaveLength(1);
});

test("a failed submit scrolls to an unanswered choice", async ({ plant, openPhone }) => {
  const notes = Array.from({ length: 12 }, (_, index) => ({
    label: `Note ${index}`,
    type: "text" as const,
  }));
  const { id } = await createTemplate(plant, {
    templateFields: [...notes, { label: "Sealed", type: "bool", required: true }],
  });
  const page = await openPhone(plant.member, `/outputs/${id}/record`);

  await pressButton(page, "Save record");

  await expect(page.getByRole("radiogroup", { name: "Sealed" })).toBeInViewport();
});

test("leaving a form asks before it discards typed text", async ({ plant, openPhone }) => {
  const page = await openPhone(plant.admin, "/admin/departments");
  await pressButton(page, "New department");
  await findField(page, "Name").fill("Paint");

  await pressButton(page, "Back");
  await pressButton(page, "Keep editing");

  await expect(findField(page, "Name")).toHaveValue("Paint");
});

test("a draft survives a restart", async ({ plant, openPhone }) => {
  const page = await openPhone(plant.admin, "/admin/departments/new");
  await findField(page, "Name").fill("Paint");
  await page.waitForFunction(() => Object.values(localStorage).join().includes('"Paint"'));

  await page.reload();

  await expect(findField(page, "Name")).toHaveValue("Paint");
});

test("a write without a queue needs a connection and keeps its form", async ({
  plant,
  openPhone,
}) => {
  const page = await openPhone(plant.admin, "/admin/departments/new");
  await findField(page, "Name").fill("Paint shop");
  await page.context().setOffline(true);

  await pressButton(page, "Create department");

  await expect(findText(page, "Needs a connection")).toBeVisible();
  await expect(findField(page, "Name")).toHaveValue("Paint shop");
});

test("a refused action shows the server's message", async ({ plant, openPhone }) => {
  const page = await openPhone(plant.admin, `/admin/departments/${plant.department.id}`);

  await pressMenuAction(page, "Delete department");
  await pressButton(page, "Delete");

  await expect(findText(page, /Machining still has members/)).toBeVisible();
});

test("a list shows another user's change without a refresh", async ({ plant, openPhone }) => {
  const page = await openPhone(plant.member, "/admin/departments");
  await expect(findText(page, "Machining")).toBeVisible();

  await plant.admin.post("/departments", { name: "Paint shop" });

  await expect(findText(page, "Paint shop")).toBeVisible();
});
