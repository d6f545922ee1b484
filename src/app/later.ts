type Screens = typeof import("./laterScreens");

// eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would run at launch
export const loadLaterScreens = (): Screens => require("./laterScreens");

/** For a route's `getComponent`. */
export const later =
  <Name extends keyof Screens>(name: Name) =>
  () =>
    loadLaterScreens()[name];
