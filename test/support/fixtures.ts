import { test as base, expect, type BrowserContext, type Page } from "@playwright/test";

import { seedAccount, type AccountState, type Login } from "../../dev/seed/account";
import { FIREBASE_SETTINGS } from "../../dev/stack/addresses";
import { newLogin, signedInClient } from "./emulators";
import { watchMicrophone } from "./microphone";

type Account = Login & { uid: string };

interface Fixtures {
  /** `test.use({ standIns: false })` runs the app with no MediaStore and no Billing. */
  standIns: boolean;
  /** Opens the app signed in to a fresh account. */
  signInAs: (state?: AccountState) => Promise<Account>;
  /** Opens the app on another device, signed in to the same account. */
  secondDevice: (account: Login) => Promise<Page>;
  equipDevice: (device: BrowserContext) => Promise<void>;
}

const SAVED_SESSION_KEY = `firebase:authUser:${FIREBASE_SETTINGS.apiKey}:[DEFAULT]`;

export async function newAccount(state: AccountState = {}): Promise<Account> {
  const login = newLogin();
  return { ...login, uid: await seedAccount(login, state) };
}

/** Gives a way into the app's storage without starting the app. */
export const openOrigin = (page: Page) => page.goto("/metadata.json");

/** Opens the app with a session already saved, which spares the test the sign-in form. */
export async function signIn(page: Page, login: Login) {
  const { auth } = await signedInClient(login);
  const session = { key: SAVED_SESSION_KEY, value: JSON.stringify(auth.currentUser) };
  await openOrigin(page);
  await page.evaluate(({ key, value }) => localStorage.setItem(key, value), session);
  await page.goto("/");
}

export const test = base.extend<Fixtures>({
  standIns: [true, { option: true }],

  async equipDevice({ standIns }, provide) {
    const errors: string[] = [];
    await provide(async (device) => {
      device.on("weberror", (event) => errors.push(event.error().stack || event.error().message));
      await watchMicrophone(device);
      if (!standIns) await device.addInitScript("globalThis.withoutStandIns = true");
    });
    expect(errors, "errors that the app left uncaught").toEqual([]);
  },

  async context({ context, equipDevice }, provide) {
    await equipDevice(context);
    await provide(context);
  },

  signInAs: ({ page }, provide) =>
    provide(async (state) => {
      const account = await newAccount(state);
      await signIn(page, account);
      return account;
    }),

  async secondDevice({ browser, equipDevice }, provide) {
    const device = await browser.newContext();
    await equipDevice(device);
    await provide(async (account) => {
      const page = await device.newPage();
      await signIn(page, account);
      return page;
    });
    await device.close();
  },
});
