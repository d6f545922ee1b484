import type { Auth } from "firebase/auth";
import { doc, getDoc, Timestamp, type DocumentData, type Firestore } from "firebase/firestore/lite";
import { httpsCallable, type Functions } from "firebase/functions";
import { z } from "zod";

import { Failure } from "@/data/failure";
import type { Backend, Remote } from "@/services/backend";

import { createAccounts } from "./accounts";
import { countDocuments, listDocuments, reviseDocument } from "./documents";
import { checked, request } from "./errors";
import { fetchChanges, pushRecords } from "./records";

export type FirebaseClients = { auth: Auth; firestore: Firestore; functions: Functions };

const withPlainTimes = (data: DocumentData) =>
  Object.fromEntries(
    Object.entries(data).map(([field, value]) => [
      field,
      value instanceof Timestamp ? value.toDate().toISOString() : value,
    ]),
  );

export function createBackend({ auth, firestore, functions }: FirebaseClients): Backend {
  const call: Remote["call"] = async (name, data, schema) =>
    checked(schema, (await httpsCallable(functions, name)(data)).data);

  const read: Remote["read"] = async (path, schema) => {
    const snapshot = await getDoc(doc(firestore, path));
    return snapshot.exists() ? checked(schema, withPlainTimes(snapshot.data())) : null;
  };

  function remoteFor(uid: string): Remote {
    async function signedInUser() {
      await auth.authStateReady();
      if (auth.currentUser?.uid !== uid) throw new Failure("signed_out");
      return auth.currentUser;
    }
    const asUser = <T>(send: () => Promise<T>) => request(() => signedInUser().then(send));

    return {
      read: (path, schema) => asUser(() => read(path, schema)),
      list: (collection, schema, since) =>
        asUser(() => listDocuments(firestore, collection, schema, since)),
      count: (collection) => asUser(() => countDocuments(firestore, collection)),
      revise: (path, schema, change) =>
        asUser(() => reviseDocument(firestore, path, schema, change)),
      call: (name, data, schema) => asUser(() => call(name, data, schema)),
      push: (records) => asUser(() => pushRecords(firestore, uid, records)),
      changes: (kind, since) => asUser(() => fetchChanges(firestore, uid, kind, since)),
      isEditor: () =>
        request(async () => {
          // A new claim shows only in a new token.
          const { claims } = await (await signedInUser()).getIdTokenResult(true);
          return claims.role === "editor";
        }),
    };
  }

  return {
    accounts: createAccounts(auth),
    remoteFor,
    async accountExists(uid) {
      const answer = z.object({ exists: z.boolean() });
      return (await request(() => call("accountExists", { uid }, answer))).exists;
    },
  };
}
