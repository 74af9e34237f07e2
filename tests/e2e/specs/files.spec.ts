import { randomBytes } from "node:crypto";
import type { FileRecordPage } from "@/api/generated/endpoints";
import { chooseFile, receiveSharedFile } from "../support/files";
import { expect, test } from "../support/fixtures";
import { findButton, findText, pressButton } from "../support/phone";
import { createNode, createProject } from "../support/planning";
import type { Plant } from "../support/plant";

async function createMemberNode({ lead, member }: Plant): Promise<string> {
  const input = { title: "Gauge study", ownerId: member.id };
  return (await createNode(lead, await createProject(lead), input)).id;
}

test("a file with a non-Latin name is attached and downloaded unchanged", async ({
  plant,
  openPhone,
}) => {
  const name = "検査報告 отчёт.pdf";
  const content = randomBytes(300_000);
  const page = await openPhone(plant.member, `/nodes/${await createMemberNode(plant)}`);

  await pressButton(page, "Add a file");
  await chooseFile(page, name, content);
  await expect(findText(page, "293 KB · Jonas · Today")).toBeVisible();

  const shared = await receiveSharedFile(page, () => pressButton(page, /^検査報告/));
  expect(shared.name).toBe(name);
  expect(shared.content.equals(content)).toBe(true);
});

test("a file is deleted after a confirmation", async ({ plant, openPhone }) => {
  const page = await openPhone(plant.member, `/nodes/${await createMemberNode(plant)}`);
  await pressButton(page, "Add a file");
  await chooseFile(page, "notes.txt", "Measured twice.");

  await pressButton(page, "Delete notes.txt");
  await pressButton(page, "Delete");

  await expect(findText(page, /^No files yet/)).toBeVisible();
});

test("an upload needs a connection, and its retry stores one file", async ({
  plant,
  openPhone,
}) => {
  const nodeId = await createMemberNode(plant);
  const page = await openPhone(plant.member, `/nodes/${nodeId}`);
  await pressButton(page, "Add a file");
  await page.context().setOffline(true);
  await chooseFile(page, "notes.txt", "Measured twice.");
  await expect(findText(page, "Needs a connection")).toBeVisible();

  await page.context().setOffline(false);
  await pressButton(page, "Retry notes.txt");

  await expect(findButton(page, "Delete notes.txt")).toBeVisible();
  const files = await plant.member.get<FileRecordPage>(`/files?parentType=node&parentId=${nodeId}`);
  expect(files.items).toHaveLength(1);
});
