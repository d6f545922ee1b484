import { oneWindow, type Windows } from "./windows";

/** Each window holds a share of this lock until it closes, so its holders can be counted. */
const OPEN = "open";

export function createWindows(): Windows {
  const { locks } = navigator;
  const watchSaves = (listener: () => void) => addEventListener("storage", () => listener());
  // A page that is not served over HTTPS has no locks.
  if (!locks) return { ...oneWindow(), watchSaves };
  void locks.request(OPEN, { mode: "shared" }, () => new Promise(() => {}));
  return {
    watchSaves,
    inTurn: async (name, work) => locks.request(name, work),
    async isAlone() {
      const { held = [] } = await locks.query();
      return held.filter(({ name }) => name === OPEN).length === 1;
    },
  };
}
