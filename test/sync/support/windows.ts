import type { Connection } from "@/services/surroundings";
import type { Windows } from "@/services/windows/windows";

/** One run of the app, from its launch to its end. */
export function newRun() {
  let end: () => void;
  const ended = new Promise<void>((resolve) => (end = resolve));
  return { isAlive: true, ended, end, travelling: 0, onConnection: (_to: Connection) => {} };
}
type Run = ReturnType<typeof newRun>;

/** The runs that share one disk, as a browser's tabs do. */
export function newBrowser() {
  const listeners = new Map<Run, () => void>();
  const turns = new Map<string, Promise<unknown>>();
  const others = (run: Run) => [...listeners].filter(([each]) => each !== run && each.isAlive);

  return {
    announceSave: (run: Run) => others(run).forEach(([, listener]) => listener()),
    windowsFor: (run: Run): Windows => ({
      watchSaves: (listener) => listeners.set(run, listener),
      isAlone: async () => others(run).length === 0,
      inTurn(name, work) {
        const before = Promise.resolve(turns.get(name));
        const turn = before.then(work);
        // A window that closes gives up its turn.
        turns.set(name, Promise.allSettled([before, Promise.race([turn, run.ended])]));
        return turn;
      },
    }),
  };
}
