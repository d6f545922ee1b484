import { generateKeyPairSync, randomUUID } from "node:crypto";

import * as adminApp from "firebase-admin/app";
import * as adminAuth from "firebase-admin/auth";
import * as adminFirestore from "firebase-admin/firestore";
import { initializeApp } from "firebase/app";
import { connectAuthEmulator, getAuth } from "firebase/auth";
import { connectFirestoreEmulator, getFirestore } from "firebase/firestore/lite";
import { connectFunctionsEmulator, getFunctions, httpsCallable } from "firebase/functions";

import { FIREBASE_SETTINGS, localUrl, LOOPBACK, PROJECT_ID, type Ports } from "./addresses";
import { enterLocalEnvironment } from "./environment";

/** The emulators check no key. Without one, the Admin SDK would look for the developer's own. */
function throwawayCredential() {
  const { privateKey } = generateKeyPairSync("rsa", { modulusLength: 1024 });
  return adminApp.cert({
    projectId: PROJECT_ID,
    clientEmail: "admin@tuturno.test",
    privateKey: privateKey.export({ type: "pkcs8", format: "pem" }).toString(),
  });
}

/** Opens the default admin app, which the server's code uses, on a stack's emulators. */
export function connectAdmin(ports: Ports) {
  enterLocalEnvironment(ports);
  const app = adminApp.initializeApp({ projectId: PROJECT_ID, credential: throwawayCredential() });
  return { auth: adminAuth.getAuth(app), db: adminFirestore.getFirestore(app) };
}

/** The app's own SDK on a stack's emulators, with nobody signed in. */
export function connectClient(ports: Ports) {
  const app = initializeApp(FIREBASE_SETTINGS, randomUUID());
  const auth = getAuth(app);
  const firestore = getFirestore(app);
  const functions = getFunctions(app);
  connectAuthEmulator(auth, localUrl(ports.auth), { disableWarnings: true });
  connectFirestoreEmulator(firestore, LOOPBACK, ports.firestore);
  connectFunctionsEmulator(functions, LOOPBACK, ports.functions);

  const call = async (name: string, data?: unknown) =>
    (await httpsCallable(functions, name)(data)).data;
  return { auth, firestore, functions, call };
}
