const FIRST_RETRY_MS = 2_000;
const LONGEST_RETRY_MS = 5 * 60_000;

export type Worker = ReturnType<typeof createWorker>;

/** Runs a job in the background, one run at a time, and backs off for as long as it fails. */
export function createWorker(job: () => Promise<void>) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let dueAt = Infinity;
  let failures = 0;
  let isRunning = false;
  let isWantedAgain = false;
  let isStopped = false;

  function runWithin(delayMs: number) {
    if (isStopped || Date.now() + delayMs >= dueAt) return;
    clearTimeout(timer);
    dueAt = Date.now() + delayMs;
    timer = setTimeout(() => void run(), delayMs);
  }

  async function run() {
    dueAt = Infinity;
    isWantedAgain = isRunning;
    if (isRunning) return;
    isRunning = true;
    try {
      await job();
      failures = 0;
    } catch {
      const ceiling = Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** failures++);
      // Spread out, so that every phone does not come back at once after an outage.
      runWithin(ceiling * (0.5 + Math.random() / 2));
    }
    isRunning = false;
    if (isWantedAgain) runWithin(0);
  }

  return {
    /** Asks for a run within the delay. While the job is failing, its back-off holds instead. */
    wake(delayMs = 0) {
      if (failures === 0 || isRunning) runWithin(delayMs);
    },
    /** Runs at once, for when whatever made the job fail may have passed. */
    restart() {
      failures = 0;
      dueAt = Infinity;
      runWithin(0);
    },
    stop() {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}
