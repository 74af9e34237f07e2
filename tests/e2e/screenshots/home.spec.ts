import { test as emptyPlantTest } from "../support/fixtures";
import { openPath, pressTab } from "../support/phone";
import { createNode, createProject } from "../support/planning";
import { getDate } from "../support/plant";
import { capture, captureStates, test } from "../support/screenshots";

test("home", async ({ openDemo }) => {
  await captureStates(await openDemo("head"), "home/home");
});

test("home of a member", async ({ openDemo }) => {
  await capture(await openDemo("member"), "home/home--member");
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

  const project = await createProject(plant.lead, longTitle);
  await createNode(plant.lead, project, {
    title: longTitle,
    ownerId: user.id,
    dueDate: getDate(1),
  });
  await page.setViewportSize({ width: 320, height: 640 });
  await page.getByRole("button", { name: "Mark as read" }).waitFor();
  await capture(page, "messages/inbox--long");
  await pressTab(page, "Home");
  await capture(page, "home/home--long");
});
