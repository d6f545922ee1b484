import { HttpsError, onCall } from "firebase-functions/https";

import { roleRequestSchema } from "@/data/editing";

import { accountWithEmail, assignRole } from "./accounts/roles";
import { dataOf, requireEditor } from "./callers";

export const setRole = onCall(async (call) => {
  const editorId = await requireEditor(call);
  const { email, role } = dataOf(call, roleRequestSchema);
  const account = await accountWithEmail(email);
  if (account.uid === editorId && role !== "editor") {
    // Otherwise one slip could leave the course with no editor.
    throw new HttpsError("failed-precondition", "Editors cannot revoke their own role.", {
      reason: "own-role",
    });
  }
  await assignRole(account, role);
});
