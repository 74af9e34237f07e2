import { randomUUID } from "node:crypto";
import { enlargeText } from "../support/accessibility";
import { expect, test } from "../support/fixtures";
import { findText, pressButton } from "../support/phone";
import { capture } from "../support/screenshots";
import { bookStock, createMaterial } from "../support/stock";

test("empty queue", async ({ plant, openPhone }) => {
  await capture(await openPhone(plant.member, "/queue"), "queue/queue--empty");
});

test("waiting and refused entries", async ({ plant, openPhone }) => {
  const { id } = await createMaterial(plant, { name: "O-ring 12 × 2 NBR", openingStock: 9 });
  const page = await openPhone(plant.member, `/materials/${id}`);
  await expect(findText(page, "Lead time")).toBeVisible();
  await page.context().setOffline(true);
  await plant.lead.post("/stock-moves", {
    clientId: randomUUID(),
    materialId: id,
    direction: "out",
    quantity: 6,
  });
  await bookStock(page, "Out", 5);
  await expect(findText(page, /1 entry waiting/)).toBeVisible();
  await bookStock(page, "In", 2);
  await expect(findText(page, /2 entries waiting/)).toBeVisible();
  await pressButton(page, "View");
  await expect(findText(page, /^Saved on this phone/)).toBeHidden();
  await capture(page, "queue/queue--waiting");

  await page.context().setOffline(false);
  await expect(findText(page, "Only 3 in stock")).toBeVisible();
  await capture(page, "queue/queue--refused");

  await pressButton(page, "Discard");
  await capture(page, "queue/queue--discard");
  await pressButton(page, "Cancel");
  await page.setViewportSize({ width: 320, height: 640 });
  await enlargeText(page);
  await capture(page, "queue/queue--large-text");
});

test("unknown link", async ({ plant, openPhone }) => {
  await capture(await openPhone(plant.member, "/no-such-screen"), "shell/not-found");
});
