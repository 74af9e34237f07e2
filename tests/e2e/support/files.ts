import { readFile } from "node:fs/promises";
import { join } from "node:path";
import type { Page } from "@playwright/test";
import { rootDirectory } from "./paths";
import { pressButton } from "./phone";

/** Presses "Choose a file" and answers the picker. */
export async function chooseFile(page: Page, name: string, content: string | Buffer) {
  const chooser = page.waitForEvent("filechooser");
  await pressButton(page, "Choose a file");
  const buffer = Buffer.from(content);
  await (await chooser).setFiles({ name, mimeType: "application/octet-stream", buffer });
}

/** Returns the file that startSharing hands to the share sheet, which in a browser downloads it. */
export async function receiveSharedFile(page: Page, startSharing: () => Promise<void>) {
  const [download] = await Promise.all([page.waitForEvent("download"), startSharing()]);
  return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
}

export function readRoverPartsList(): Promise<Buffer> {
  return readFile(join(rootDirectory, "tests/fixtures/open-source-rover/parts_list.csv"));
}
