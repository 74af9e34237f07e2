import type { Project } from "@/api/generated/endpoints";
import { test as emptyPlantTest } from "../support/fixtures";
import { openPath, pressTab } from "../support/phone";
import { getDate } from "../support/plant";
import { capture, captureStates, test } from "../support/screenshots";

test("home", async ({ openDemo }) => {
  await captureStates(await openDemo("head"), "home/home");
});

test("your turn", async ({ openDemo }) => {
  await captureStates(await openDemo("head", "/your-turn"), "home/your-turn");
});

test("messages", async ({ openDemo }) => {
  const page = await openDemo("head", "/messages");
  await captureStates(page, "messages/inbox");

  await pressTab(page, "Other");
  await capture(page, "messages/inbox--digest");
});

emptyPlantTest("empty and long content", async ({ plant, openPhone }) => {
  const longTitle = "Requalification of the bore gauge ".repeat(6).slice(0, 200);
  const user = await plant.addUser("member", "Maximiliana-Wilhelmina von Hohenzollern-Sigmaringen");
  const page = await openPhone(user, "/your-turn");
  await capture(page, "home/your-turn--empty");
  await openPath(page, "/messages");
  await capture(page, "messages/inbox--empty");

  const dueDate = getDate(1);
  const project = await plant.lead.post<Project>("/projects", {
    title: longTitle,
    startDate: getDate(0),
    dueDate,
  });
  await plant.lead.post(`/projects/${project.id}/nodes`, {
    title: longTitle,
    ownerId: user.id,
    dueDate,
  });
  await page.setViewportSize({ width: 320, height: 640 });
  await page.getByRole("button", { name: "Mark as read" }).waitFor();
  await capture(page, "messages/inbox--long");
  await pressTab(page, "Home");
  await capture(page, "home/home--long");
});
