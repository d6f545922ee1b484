import { onCall } from "firebase-functions/https";

import { unitRequestSchema } from "@/data/editing";

import { dataOf, requireEditor } from "./callers";
import { withdrawUnit } from "./course/publishing";

export const unpublishUnit = onCall({ memory: "512MiB" }, async (call) => {
  const editorId = await requireEditor(call);
  await withdrawUnit(dataOf(call, unitRequestSchema).unit_id, editorId);
});
