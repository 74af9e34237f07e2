import { randomUUID } from "node:crypto";
import type { Board } from "@/api/generated/endpoints";
import { test as plantTest } from "../support/fixtures";
import { findField, findText, openPath, pressButton, pressMenuAction } from "../support/phone";
import { capture, captureStates, test } from "../support/screenshots";

test("Do tab", async ({ openDemo }) => {
  await captureStates(await openDemo("head", "/do"), "do/hub");
});

test("board grid", async ({ openDemo }) => {
  const page = await openDemo("head", "/boards");
  await captureStates(page, "boards/list");

  await pressButton(page, "Search");
  await page.getByRole("searchbox").fill("paint");
  await page.getByText("No matches").waitFor();
  await capture(page, "boards/list--no-match");
});

test("board detail", async ({ openDemo }) => {
  const page = await openDemo("head", "/boards");
  await pressButton(page, /^Line 2/);
  await page.getByRole("img", { name: /^Chart of/ }).click();
  await captureStates(page, "boards/detail");

  await pressMenuAction(page, "Delete board");
  await capture(page, "boards/detail--delete");
  await pressButton(page, "Cancel");
  await pressButton(page, "See all values");
  await captureStates(page, "boards/values");
});

test("board value", async ({ openDemo }) => {
  const page = await openDemo("member", "/boards");
  await pressButton(page, /^Line 2/);
  await pressButton(page, "Enter value");
  await findField(page, "Value").fill("280");
  await capture(page, "boards/value--entered");

  await openPath(page, "/boards");
  await pressButton(page, /^Tool changes/);
  await pressButton(page, "Enter value");
  await capture(page, "boards/value--colour");

  await page.context().setOffline(true);
  await findField(page, "Value").fill("3");
  await page.getByRole("radio", { name: "Amber" }).click();
  await pressButton(page, "Save value");
  await findText(page, "Waiting to send").waitFor();
  await capture(page, "boards/detail--waiting");
});

plantTest("boards with no, extreme and long content", async ({ plant, openPhone }) => {
  const page = await openPhone(plant.head, "/do");
  await capture(page, "do/hub--empty");
  await openPath(page, "/boards");
  await capture(page, "boards/list--empty");

  const charts = {
    "0-values": [],
    "1-value": [412],
    constant: [400, 400, 400, 400],
    negative: [-18, -21.5, -19, 2, -12],
    "36-values": Array.from({ length: 36 }, (_, index) => 360 + ((index * 37) % 90) - index * 2),
    "long-title": [1_234_567_890.125],
  };
  for (const [name, values] of Object.entries(charts)) {
    const { id } = await plant.head.post<Board>("/boards", {
      name:
        name === "long-title"
          ? "Final inspection of the valve housing line ".repeat(5).slice(0, 200)
          : name,
      unit: "pcs",
      ...(name === "negative" ? { redThreshold: -20 } : { amberThreshold: 380, redThreshold: 320 }),
    });
    for (const value of values) {
      await plant.head.post(`/boards/${id}/values`, { clientId: randomUUID(), value });
    }
    await openPath(page, `/boards/${id}`);
    await capture(page, `boards/chart--${name}`);
  }
  await openPath(page, "/boards");
  await capture(page, "boards/list--long-title");
});
