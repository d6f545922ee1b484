import { weakMapMemoize } from "@reduxjs/toolkit";
import PQueue from "p-queue";

/** The running copies of the app that share this device's storage: a browser's tabs. */
export type Windows = {
  /** Reports that another window has changed the key-value store. */
  watchSaves(listener: () => void): void;
  /** Runs the work once no window is running work of that name. */
  inTurn(name: string, work: () => Promise<void>): Promise<void>;
  isAlone(): Promise<boolean>;
};

export function oneWindow(): Windows {
  const queueOf = weakMapMemoize((_name: string) => new PQueue({ concurrency: 1 }));
  return {
    watchSaves() {},
    inTurn: (name, work) => queueOf(name).add(work),
    isAlone: async () => true,
  };
}
