import { expect, type Locator, type Page } from "@playwright/test";

import type { Exercise } from "@/data/line";

import { button } from "./lesson";
import { untilSpoken } from "./microphone";

const MOST_TABS = 60;

/** Tabs to a control and presses it, having checked that the last step left the focus in sight. */
export async function activate(control: Locator) {
  const page = control.page();
  await expect(control).toBeEnabled({ timeout: 60_000 });
  await expect(page.locator(":focus")).toBeVisible();
  const element = await control.elementHandle();
  for (let tabs = 0; !(await element.evaluate((each) => each.matches(":focus"))); tabs++) {
    expect(tabs, `presses of Tab to reach ${control}`).toBeLessThan(MOST_TABS);
    await page.keyboard.press("Tab");
  }
  await page.keyboard.press("Enter");
}

export async function sayByKeyboard(page: Page, clip: string) {
  await untilSpoken(page, clip, () => activate(button(page, "Grabar")));
  await page.keyboard.press("Space");
}

export async function answerByKeyboard(page: Page, { choices, answer }: Exercise) {
  if (choices) {
    await activate(page.getByRole("radio", { name: answer, exact: true }));
    await activate(button(page, "Comprobar"));
  } else {
    await expect(page.getByRole("textbox")).toBeFocused();
    await page.keyboard.type(`${answer}\n`);
  }
}
