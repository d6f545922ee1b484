import { FirebaseAuthError } from "firebase-admin/auth";

/** For the `catch` of an Auth call. */
export function nullIfNoAccount(error: unknown): null {
  const codes = ["auth/user-not-found", "auth/invalid-email"];
  if (error instanceof FirebaseAuthError && codes.includes(error.code)) return null;
  throw error;
}
