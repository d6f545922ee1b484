import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { after, before } from "node:test";

import { initializeTestEnvironment } from "@firebase/rules-unit-testing";
import { deleteDoc, doc, getDoc, setDoc, setLogLevel } from "firebase/firestore";

import { fromRoot } from "../../dev/stack/environment";

/** A Firestore client for each kind of caller. The uid of a signed-in one is its name here. */
export const as = {};

export const SIGNED_IN = ["owner", "learner", "editor", "colleague"];

let environment;

/** A project of its own, so that clearing it leaves the other tests' course alone. */
export function setUpRules() {
  before(async () => {
    setLogLevel("silent");
    environment = await initializeTestEnvironment({
      projectId: "demo-rules",
      firestore: { rules: readFileSync(fromRoot("firestore.rules"), "utf8") },
    });
    await environment.clearFirestore();
    const signedIn = (uid, claims?) => environment.authenticatedContext(uid, claims).firestore();
    Object.assign(as, {
      owner: signedIn("owner"),
      learner: signedIn("learner"),
      editor: signedIn("editor", { role: "editor" }),
      colleague: signedIn("colleague", { role: "editor" }),
      nobody: environment.unauthenticatedContext().firestore(),
    });
  });
  after(() => environment.cleanup());
}

/** Writes a document as the server does. Null removes it. */
export const store = (path, data) =>
  environment.withSecurityRulesDisabled((server) => {
    const ref = doc(server.firestore(), path);
    return data ? setDoc(ref, data) : deleteDoc(ref);
  });

export const isAllowed = (request) =>
  request.then(
    () => true,
    (error) => {
      assert.equal(error.code, "permission-denied");
      return false;
    },
  );

/** Tries something as each caller. `undo` runs after each success. */
export async function whoCan(action, undo = async () => {}) {
  const allowed = [];
  for (const [name, db] of Object.entries(as)) {
    if (!(await isAllowed(action(db)))) continue;
    allowed.push(name);
    await undo();
  }
  return allowed;
}

/** Who can do what to one document. It is left stored. */
export async function accessTo(path, data, next = data) {
  const [remove, restore] = [() => store(path, null), () => store(path, data)];
  await remove();
  const create = await whoCan((db) => setDoc(doc(db, path), data), remove);
  await restore();
  return {
    create,
    read: await whoCan((db) => getDoc(doc(db, path))),
    update: await whoCan((db) => setDoc(doc(db, path), next), restore),
    delete: await whoCan((db) => deleteDoc(doc(db, path)), restore),
  };
}
