import { expect, type Page } from "@playwright/test";
import { findField, pressButton } from "./phone";
import { password } from "./plant";
import type { Mailbox } from "./startMailbox";

export const codePattern = /\w{4}-\w{4}-\w{4}/;

export async function register(page: Page, displayName: string, email: string) {
  await pressButton(page, "Create an account");
  await findField(page, "Your name").fill(displayName);
  await findField(page, "E-mail").fill(email);
  await findField(page, "Password").fill(password);
  await pressButton(page, "Create account");
}

export async function submitInvitationCode(page: Page, code: string, displayName: string) {
  await findField(page, "Invitation code").fill(code);
  await findField(page, "Your name").fill(displayName);
  await findField(page, "New password").fill(password);
  await pressButton(page, "Join organisation");
}

export async function waitForCode(
  mailbox: Mailbox,
  address: string,
  emailCount = 1,
): Promise<string> {
  await expect.poll(() => mailbox.listTexts(address)).toHaveLength(emailCount);
  return mailbox.listTexts(address).at(-1)?.match(codePattern)?.[0] ?? "";
}
