import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
  type Auth,
} from "firebase/auth";

import type { Accounts } from "@/services/backend";

import { authProblemOf } from "./errors";

const problemOf = (attempt: Promise<unknown>) => attempt.then(() => null, authProblemOf);

export const createAccounts = (auth: Auth): Accounts => ({
  watch(listener) {
    onAuthStateChanged(auth, (user) =>
      listener(user && { uid: user.uid, email: user.email ?? "" }),
    );
  },

  signUp: (email, password) => problemOf(createUserWithEmailAndPassword(auth, email, password)),

  signIn: (email, password) => problemOf(signInWithEmailAndPassword(auth, email, password)),

  async resetPassword(email, language) {
    auth.languageCode = language;
    const problem = await problemOf(sendPasswordResetEmail(auth, email));
    // Saying that an address has no account would tell strangers who has one.
    return problem === "wrong_credentials" ? null : problem;
  },

  async confirmPassword(password) {
    const user = auth.currentUser;
    if (!user?.email) return "unknown";
    const credential = EmailAuthProvider.credential(user.email, password);
    return problemOf(reauthenticateWithCredential(user, credential));
  },

  async signOut(uid) {
    await auth.authStateReady();
    if (auth.currentUser?.uid === uid) await signOut(auth);
  },
});
