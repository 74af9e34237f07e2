import { expect, type Locator, type Page } from "@playwright/test";

export type Credentials = { email: string; password: string };

/** Opens the app, signed out, against a server. */
export async function openApp(page: Page, serverUrl: string) {
  await page
    .context()
    .addInitScript((url) => Object.assign(globalThis, { rondelServerUrl: url }), serverUrl);
  await openPath(page, "/");
}

/** Starts the app again at a path, as a deep link does. */
export async function openPath(page: Page, path: string) {
  await page.goto(`${process.env.PREVIEW_URL}${path}`);
}

export async function submitSignIn(page: Page, { email, password }: Credentials) {
  await findField(page, "E-mail").fill(email);
  await findField(page, "Password").fill(password);
  await pressButton(page, "Sign in");
}

/** Signs in and waits for Home. */
export async function signIn(page: Page, credentials: Credentials) {
  await submitSignIn(page, credentials);
  await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();
}

/** Screens under the current one stay in the DOM, hidden. */
export function findText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function findField(page: Page, label: string): Locator {
  return page.getByLabel(label, { exact: true }).filter({ visible: true }).last();
}

/** Prefers an open sheet's button. A string matches the whole name. A row's name joins all its text, so use a RegExp for it. */
export function findButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole("button", { name, exact: true }).last();
}

/** Finds the workflow line of a detail header while stepLabel is its current step. */
export function findStep(page: Page, stepLabel: string): Locator {
  return page.getByRole("group", { name: `Current step: ${stepLabel}` });
}

export async function pressButton(page: Page, name: string | RegExp) {
  await findButton(page, name).click();
}

/** Presses a bottom tab or a filter pill. */
export async function pressTab(page: Page, name: string) {
  await page.getByRole("tab", { name }).first().click();
}

/** Chooses an option in the sheet of a picker or select field. */
export async function pickOption(page: Page, fieldLabel: string, optionLabel: string) {
  await pressButton(page, new RegExp(`^${fieldLabel}: `));
  await page.getByRole("dialog").last().getByRole("radio", { name: optionLabel }).click();
}

export async function pickDate(page: Page, fieldLabel: string, date: string) {
  await pressButton(page, new RegExp(`^${fieldLabel}: `));
  await findField(page, "Date").fill(date);
  await pressButton(page, "Done");
}

/** Presses an action in the header's "more" sheet. */
export async function pressMenuAction(page: Page, name: string) {
  await pressButton(page, "More actions");
  await page.getByRole("dialog").getByRole("button", { name, exact: true }).click();
}
