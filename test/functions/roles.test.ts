import assert from "node:assert/strict";
import { test } from "node:test";

import { userSchema } from "@/data/learner";

import { admin, newClient, signedOutClient } from "../support/emulators";
import { failsWith, newEditor, read } from "./support";

const claimOf = async (client) =>
  (await client.auth.currentUser.getIdTokenResult(true)).claims.role;

test("no learner grants a role", async () => {
  const learner = await newClient();
  const request = { email: learner.email, role: "editor" };
  await failsWith("permission-denied", learner.call("setRole", request));
  await failsWith("unauthenticated", signedOutClient().call("setRole", request));
  assert.equal(await claimOf(learner), undefined);
});

test("an editor grants the role by email, however it is typed", async () => {
  const [editor, teacher] = await Promise.all([newEditor(), newClient()]);
  await editor.call("setRole", { email: ` ${teacher.email.toUpperCase()} `, role: "editor" });
  assert.equal(await claimOf(teacher), "editor");
  assert.equal(userSchema.parse(await read(teacher, `users/${teacher.uid}`)).role, "editor");
});

test("a revoked editor is refused before their token expires, and keeps their record", async () => {
  const [editor, former] = await Promise.all([newEditor(), newEditor()]);
  await admin.db.doc(`users/${former.uid}`).update({ streak_days: 9 });
  await editor.call("setRole", { email: former.email, role: "learner" });
  await failsWith(
    "permission-denied",
    former.call("setRole", { email: former.email, role: "editor" }),
  );
  await assert.rejects(read(former, "drafts/any"), { code: "permission-denied" });
  assert.equal(await claimOf(former), "learner");
  assert.equal((await read(former, `users/${former.uid}`)).streak_days, 9);
});

test("an unknown email, an unknown role and one's own revocation are refused", async () => {
  const editor = await newEditor();
  const setRole = (email, role) => editor.call("setRole", { email, role });
  await failsWith("not-found", setRole("nobody@tuturno.test", "editor"));
  await failsWith("not-found", setRole("not an email", "editor"));
  await failsWith("invalid-argument", setRole(editor.email, "admin"));
  await failsWith("failed-precondition", setRole(editor.email, "learner"));
});
