import { randomUUID } from "node:crypto";

import { signInWithEmailAndPassword } from "firebase/auth";

import { diskFiles } from "../../dev/media/diskFiles";
import type { Login } from "../../dev/seed/account";
import { LOGIN_DOMAIN } from "../../dev/seed/logins";
import { localUrl, PROJECT_ID } from "../../dev/stack/addresses";
import { connectAdmin, connectClient } from "../../dev/stack/clients";
import { mediaFolderOf } from "../../dev/stack/stack";
import { testStack } from "../emulator/stack";

const { ports } = testStack;

export const admin = connectAdmin(ports);

/** What the media server holds. A file's path is its media key. */
export const storedMedia = diskFiles(mediaFolderOf(testStack));

export const mediaUrl = localUrl(ports.media);

export const functionUrl = (name: string) =>
  `${localUrl(ports.functions)}/${PROJECT_ID}/us-central1/${name}`;

export const newLogin = () => ({
  email: `${randomUUID()}@${LOGIN_DOMAIN}`,
  password: randomUUID(),
});

export const signedOutClient = () => connectClient(ports);

/** One more device of an account. */
export async function signedInClient(login: Login) {
  const client = signedOutClient();
  const { user } = await signInWithEmailAndPassword(client.auth, login.email, login.password);
  return { ...client, uid: user.uid, email: login.email, password: login.password };
}

/** A client that is signed in to a fresh account. */
export async function newClient() {
  const login = newLogin();
  await admin.auth.createUser(login);
  return signedInClient(login);
}

/** The course's media stays, since its files are named by their content. */
export async function eraseData() {
  const project = `emulator/v1/projects/${PROJECT_ID}`;
  const erase = (url: string) => fetch(url, { method: "DELETE" });
  await erase(`${localUrl(ports.auth)}/${project}/accounts`);
  await erase(`${localUrl(ports.firestore)}/${project}/databases/(default)/documents`);
  await storedMedia.remove("users");
}
