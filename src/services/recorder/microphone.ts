import type { Samples } from "@/audio/samples";

export type Capture = { close(): Promise<Samples> };

/** What each platform gives the recorder. */
export interface Microphone {
  /** Never shows a prompt. */
  isAllowed(): Promise<boolean>;
  /** Shows the system's prompt, if it may still be shown. Rejects when there is no microphone. */
  ask(): Promise<boolean>;
  /** Resolves once sound is being kept. `onLevel` gets its loudness about ten times a second. */
  open(onLevel: (level: number) => void): Promise<Capture>;
}
