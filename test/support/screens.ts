import { expect, type Locator, type Page } from "@playwright/test";

import type { Login } from "../../dev/seed/account";
import { button } from "./lesson";

/** Screens under the open one stay in the page, hidden, and may hold the same words. */
export const text = (page: Page, words: string | RegExp) =>
  page.getByText(words).filter({ visible: true });

export const heading = (page: Page, name: string | RegExp) => page.getByRole("heading", { name });

/** A unit's row on the map. */
export const episode = (page: Page, number: number) => button(page, new RegExp(`^${number}\\. `));

/** The map draws only the stories near the screen, so a far row exists only once scrolled to. */
export async function scrollMapTo(row: Locator) {
  await expect(async () => {
    if (await row.isVisible()) return;
    await button(row.page(), /^\d+\. /)
      .last()
      .scrollIntoViewIfNeeded();
    await expect(row).toBeVisible({ timeout: 500 });
  }).toPass({ timeout: 30_000 });
  return row;
}

export async function submitLogin(page: Page, { email, password }: Login) {
  await page.getByRole("textbox", { name: "Correo" }).fill(email);
  await page.getByRole("textbox", { name: "Contraseña" }).fill(password);
  await page.keyboard.press("Enter");
}

/** From a new install to the course map. */
export async function signUp(page: Page, login: Login) {
  await page.goto("/");
  await button(page, "Crear cuenta").click();
  await submitLogin(page, login);
  await button(page, /^Desde cero/).click();
}
