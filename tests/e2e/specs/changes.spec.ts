import type { Change, ChangeState } from "@/api/generated/endpoints";
import { expect, test } from "../support/fixtures";
import {
  findButton,
  findField,
  findStep,
  findText,
  pickOption,
  pressButton,
} from "../support/phone";
import type { ApiUser } from "../support/plant";

function createChange(author: ApiUser, overrides: object = {}) {
  const input = {
    title: "New coolant",
    type: "material",
    productRef: "Housing",
    element: "Line 1",
  };
  return author.post<Change>("/changes", { ...input, ...overrides });
}

function transitionChange(user: ApiUser, { id, version }: Change, state: ChangeState) {
  return user.post<Change>(`/changes/${id}/transitions`, { state, version, comment: "See trial" });
}

test("acceptance 10: a member cannot move a change from draft directly to implemented", async ({
  plant,
  openPhone,
}) => {
  const change = await createChange(plant.member);
  const page = await openPhone(plant.member, `/changes/${change.id}`);

  await expect(findButton(page, "Submit for approval")).toBeEnabled();
  await expect(findButton(page, "Edit change")).toBeVisible();

  await expect(findButton(page, "More actions")).toBeHidden();
  await expect(page.getByRole("button", { name: /implement/i })).toHaveCount(0);
  await expect(transitionChange(plant.member, change, "implemented")).rejects.toThrow(
    "invalid_transition",
  );
});

test("a change goes from draft to closed", async ({ plant, openPhone }) => {
  const author = await openPhone(plant.member, "/changes");
  await pressButton(author, "New change");
  await findField(author, "Title").fill("Ream the bore in one pass");
  await pickOption(author, "Type", "Process");
  await findField(author, "Product").fill("Housing");
  await findField(author, "Process element").fill("Reaming");
  await pressButton(author, "Add an element");
  await findField(author, "Related element 1").fill("Setup sheet");
  await pressButton(author, "Add an element");
  await pressButton(author, "Save as draft");
  await pressButton(author, "Submit for approval");
  await expect(findStep(author, "In review")).toBeVisible();

  const approver = await openPhone(plant.head, "/changes");
  await pressButton(approver, /^Ream the bore.*Your turn/);
  await pressButton(approver, "Approve");
  await pressButton(approver, "Approve change");

  await expect(findText(author, "Approved by Mira Haddad")).toBeVisible();
  await pressButton(author, "Edit change point");
  await findField(author, "First lot").fill("2701-C");
  await pressButton(author, "Save changes");
  await expect(findText(author, "2701-C")).toBeVisible();
  await pressButton(author, "Mark as implemented");
  await expect(findText(author, "1 related element still to update")).toBeVisible();
  await expect(findButton(author, "Close change")).toBeDisabled();
  await author.getByRole("checkbox", { name: "Setup sheet" }).click();
  await pressButton(author, "Close change");

  await expect(findStep(author, "Closed")).toBeVisible();
});

test("a rejected change shows the reason and can be revised", async ({ plant, openPhone }) => {
  const change = await transitionChange(plant.head, await createChange(plant.head), "under_review");
  const page = await openPhone(plant.manager, `/changes/${change.id}`);

  await pressButton(page, "Reject");
  await findField(page, "Reason").fill("Run a trial first");
  await pressButton(page, "Reject change");
  await pressButton(page, "Revise as a draft");
  await pressButton(page, "Edit change");
  await findField(page, "Title").fill("New coolant, after a trial");
  await pressButton(page, "Save changes");

  await expect(page.getByRole("heading", { name: "New coolant, after a trial" })).toBeVisible();
  await expect(findText(page, "Rejected by Victor Almeida")).toBeVisible();
});

test("approving from a stale screen is a version conflict", async ({ plant, openPhone }) => {
  const { member, manager } = plant;
  const submitted = await transitionChange(member, await createChange(member), "under_review");
  const page = await openPhone(plant.head, `/changes/${submitted.id}`);
  await pressButton(page, "Approve");
  const rejected = await transitionChange(manager, submitted, "rejected");
  await transitionChange(member, await transitionChange(member, rejected, "draft"), "under_review");

  const response = page.waitForResponse(
    (candidate) => candidate.request().method() === "POST" && /transitions$/.test(candidate.url()),
  );
  await pressButton(page, "Approve change");

  const refusal = (await (await response).json()) as { code: string; message: string };
  expect(refusal.code).toBe("version_conflict");
  await expect(findText(page, refusal.message)).toBeVisible();
  expect((await member.get<Change>(`/changes/${submitted.id}`)).state).toBe("under_review");
});

test("a change leads to all changes of its product", async ({ plant, openPhone }) => {
  const change = await createChange(plant.member);
  await createChange(plant.member, { title: "Deeper groove", productRef: "HOUSING" });
  await createChange(plant.member, { title: "Tumble", productRef: "Shaft" });
  const page = await openPhone(plant.member, `/changes/${change.id}`);

  await pressButton(page, /All changes of this product/);

  await expect(findText(page, "Deeper groove")).toBeVisible();
  await expect(findText(page, "Tumble")).toBeHidden();
});

test("the list is filtered by type", async ({ plant, openPhone }) => {
  await createChange(plant.member, { title: "Deeper groove", type: "product" });
  await createChange(plant.member, { title: "Tumble", type: "process" });
  const page = await openPhone(plant.member, "/changes");

  await pickOption(page, "Type", "Process");

  await expect(findText(page, "Tumble")).toBeVisible();
  await expect(findText(page, "Deeper groove")).toBeHidden();
});
