import { randomUUID } from "node:crypto";
import { expect, test } from "../support/fixtures";
import { findText, pressButton, signIn } from "../support/phone";
import { deactivateUser } from "../support/planning";
import { capture, captureLayouts } from "../support/screenshots";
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
  await pressButton(page, "Discard");
  await capture(page, "queue/queue--discard");
  await pressButton(page, "Cancel");
  await captureLayouts(page, "queue/refused");
});

test("entry of a deactivated user", async ({ plant, openPhone }) => {
  const { id } = await createMaterial(plant, { name: "O-ring 12 × 2 NBR", openingStock: 9 });
  const page = await openPhone(plant.member, `/materials/${id}`);
  await expect(findText(page, "Lead time")).toBeVisible();
  await page.context().setOffline(true);
  await bookStock(page, "Out", 5);
  await expect(findText(page, /1 entry waiting/)).toBeVisible();
  await deactivateUser(plant.admin, plant.member);

  await page.context().setOffline(false);
  await signIn(page, plant.lead);
  await pressButton(page, "View");
  await expect(findText(page, "Not sent")).toBeVisible();
  await expect(findText(page, /^Saved on this phone/)).toBeHidden();
  await captureLayouts(page, "queue/not-sent");
});
