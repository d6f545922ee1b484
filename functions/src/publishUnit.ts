import { onCall } from "firebase-functions/https";

import { unitRequestSchema, type PublishResult } from "@/data/editing";

import { dataOf, requireEditor } from "./callers";
import { publishDraft } from "./course/publishing";

export const publishUnit = onCall({ memory: "512MiB" }, async (call): Promise<PublishResult> => {
  const editorId = await requireEditor(call);
  return { problems: await publishDraft(dataOf(call, unitRequestSchema).unit_id, editorId) };
});
