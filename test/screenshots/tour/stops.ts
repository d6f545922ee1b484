import { expect, type Locator, type Page } from "@playwright/test";

import { test } from "../../support/editor";

export type Inspect = (page: Page, stop: string) => Promise<void>;

type Fixtures = {
  /** Waits for the state's `sign` to show, and has the state inspected. */
  stop: (name: string, sign: Locator) => Promise<void>;
  /** Goes to an address without starting the app again, which also works offline. */
  visit: (address: string) => Promise<void>;
};

/** Lets fades end. React then answers in one frame, and to what it measured in the next. */
export const untilSettled = (page: Page) =>
  page.evaluate(async () => {
    const fades = document
      .getAnimations()
      .filter(({ effect }) => effect.getTiming().iterations === 1);
    await Promise.allSettled(fades.map(({ finished }) => finished));
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  });

export const touring = (inspect: Inspect) =>
  test.extend<Fixtures>({
    stop: ({ page }, provide) =>
      provide((name, sign) =>
        test.step(name, async () => {
          await expect(sign.first()).toBeVisible();
          await untilSettled(page);
          await inspect(page, name);
        }),
      ),

    visit: ({ page }, provide) =>
      provide((address) =>
        page.evaluate((to) => {
          history.pushState(null, "", to);
          dispatchEvent(new PopStateEvent("popstate"));
        }, address),
      ),
  });

export type Tour = ReturnType<typeof touring>;

/** Keeps requests waiting, if their body has `mention`. The function that it gives fails them. */
export async function stall(page: Page, url: string | RegExp, mention = "") {
  let fail: () => void;
  const failed = new Promise<void>((resolve) => (fail = resolve));
  await page.route(url, async (route) => {
    if (!(route.request().postData() ?? "").includes(mention)) return route.fallback();
    await failed;
    await route.abort();
  });
  return fail;
}

export const stallReads = (page: Page, collection: string) =>
  stall(page, /documents:batchGet/, `/documents/${collection}/`);
