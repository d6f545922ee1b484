import { useEffect, useState } from "react";

import { tidyTake } from "@/audio/conversation";
import type { Samples } from "@/audio/samples";
import { encodeWav } from "@/audio/wav";
import { usePlayer } from "@/hooks/usePlayer";
import { useRecorder } from "@/hooks/useRecorder";
import { useTask } from "@/hooks/useTask";
import type { Mismatch } from "@/rules/editing/wordTimes";
import { writeScratch } from "@/state/editor/scratch";
import { selectLine } from "@/state/editor/selectors";
import { checkTake } from "@/state/editor/timing";
import { uploadSpeech, type Target } from "@/state/editor/uploads";
import { useAppDispatch, useAppSelector } from "@/state/hooks";

type Take = { samples: Samples; path: string; remove: () => Promise<void> };
type Check = Mismatch | "matches" | "unchecked" | "checking";

export type TakeSession = ReturnType<typeof useTake>;

/** Record, hear, keep. A whole line is also checked against its text, but nothing waits for that. */
export function useTake(target: Target, onKept: () => void) {
  const dispatch = useAppDispatch();
  const { play } = usePlayer();
  const { use, holder_id } = target.slot;
  const line = useAppSelector((state) =>
    use === "coach" || use === "character" ? selectLine(state, target.unitId, holder_id) : null,
  );
  const [take, setTake] = useState<Take>();
  const [checks, setChecks] = useState<Record<string, Check>>({});
  useEffect(() => () => void take?.remove(), [take]);

  const hearing = useTask(async (recorded: Samples) => {
    const samples = tidyTake(recorded);
    const { path, remove } = await dispatch(writeScratch(encodeWav(samples)));
    setTake({ samples, path, remove });
    void play({ path });
    if (!line) return;
    void dispatch(checkTake(line, samples))
      .catch(() => "unchecked" as const)
      .then((found) => setChecks((others) => ({ ...others, [path]: found ?? "matches" })));
  });

  const keeping = useTask(async () => {
    if (take) await dispatch(uploadSpeech(target, take.samples));
    onKept();
  });

  return {
    recorder: useRecorder({ onTake: hearing.run }),
    take,
    check: take && line ? (checks[take.path] ?? "checking") : null,
    keep: keeping.run,
    failure: hearing.failure ?? keeping.failure,
  };
}
