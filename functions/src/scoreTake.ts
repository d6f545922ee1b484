import { onCall, type CallableOptions } from "firebase-functions/https";
import { z } from "zod";

import { takeRequestSchema, type TakeScore } from "@/data/scoring";

import { dataOf, refuseIfDeleted, requireEditor, signInOf } from "./callers";
import { collection } from "./collections";
import { assessTake, warmUp } from "./speech";
import { admitTake } from "./takes/admission";
import { countTake } from "./takes/allowance";
import { samplesOfTake } from "./takes/takeAudio";

const requestSchema = z.union([takeRequestSchema, z.object({ warm: z.literal(true) })]);

/** An instance decodes one take at a time, so a longer queue is better sent to another. */
const OPTIONS: CallableOptions = { memory: "512MiB", cpu: 1, concurrency: 4, timeoutSeconds: 30 };

export const scoreTake = onCall(OPTIONS, async (call): Promise<TakeScore | null> => {
  const { uid } = signInOf(call);
  const request = dataOf(call, requestSchema);
  if ("warm" in request) {
    // The read also opens the connection that the first take would otherwise wait for.
    await Promise.all([collection("deletions").doc(uid).get().then(refuseIfDeleted), warmUp()]);
    return null;
  }

  const samples = samplesOfTake(request.wav_base64);
  if (request.draft) await requireEditor(call);
  const now = new Date();
  const { text, counts } = await admitTake(uid, request, now);
  const [, score] = await Promise.all([
    countTake(uid, counts, now),
    assessTake({ text, range: request.range ?? undefined, samples }),
  ]);
  return score;
});
