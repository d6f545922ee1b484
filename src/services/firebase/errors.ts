import { FirebaseError } from "firebase/app";
import pTimeout from "p-timeout";
import type { z } from "zod";

import { Failure, type FailureKind } from "@/data/failure";
import type { AuthProblem } from "@/services/backend";

const FAILURES: Record<string, FailureKind> = {
  // A request that never arrives is `internal` in Functions and `unknown` in Firestore Lite.
  internal: "offline",
  unknown: "offline",
  unavailable: "offline",
  cancelled: "offline",
  "network-request-failed": "offline",
  "deadline-exceeded": "busy",
  "resource-exhausted": "busy",
  "too-many-requests": "busy",
  "internal-error": "busy",
  // A transaction that another write has overtaken at each of its attempts.
  aborted: "busy",
  "already-exists": "busy",
  "failed-precondition": "busy",
  "functions/failed-precondition": "refused",
  unauthenticated: "signed_out",
  "user-token-expired": "signed_out",
  "user-disabled": "signed_out",
  "permission-denied": "denied",
  "not-found": "not_found",
};

const AUTH_PROBLEMS: Record<string, AuthProblem> = {
  "invalid-credential": "wrong_credentials",
  "user-not-found": "wrong_credentials",
  "wrong-password": "wrong_credentials",
  "missing-password": "wrong_credentials",
  "email-already-in-use": "email_in_use",
  "invalid-email": "invalid_email",
  "missing-email": "invalid_email",
  "weak-password": "weak_password",
  "password-does-not-meet-requirements": "weak_password",
  "too-many-requests": "too_many_attempts",
  "user-disabled": "disabled",
  "network-request-failed": "offline",
};

/** An error's code, without the "auth/" or "functions/" before it. */
const codeOf = (error: unknown): string =>
  error instanceof FirebaseError ? error.code.replace(/^\w+\//, "") : "";

export const authProblemOf = (error: unknown): AuthProblem =>
  AUTH_PROBLEMS[codeOf(error)] ?? "unknown";

function failureOf(error: unknown): Failure {
  if (error instanceof Failure) return error;
  // A reply cut short, or a Wi-Fi portal's page in its place, fails outside the SDK's own errors.
  if (!(error instanceof FirebaseError)) return new Failure("offline", error);
  return new Failure(FAILURES[error.code] ?? FAILURES[codeOf(error)] ?? "refused", error);
}

export function checked<T>(schema: z.ZodType<T>, data: unknown): T {
  const result = schema.safeParse(data);
  if (!result.success) throw new Failure("refused", result.error);
  return result.data;
}

/** Firestore Lite sets no deadline of its own. This is the one that callable functions have. */
const DEADLINE_MS = 70_000;

/** Runs a request so that it always ends, and fails only with a `Failure`. */
export async function request<T>(send: () => Promise<T>): Promise<T> {
  try {
    return await pTimeout(send(), { milliseconds: DEADLINE_MS, message: new Failure("busy") });
  } catch (error) {
    throw failureOf(error);
  }
}
