import type { z } from "zod";

import type { Identity } from "@/data/local";
import type { Cursor, FollowedKind, LearnerRecord } from "@/data/records";

export type AuthProblem =
  | "wrong_credentials"
  | "email_in_use"
  | "invalid_email"
  | "weak_password"
  | "too_many_attempts"
  | "disabled"
  | "offline"
  | "unknown";

/** Accounts. What a person can get wrong comes back as a problem; null means that it worked. */
export interface Accounts {
  /** Reports who is signed in, once that is known and whenever it changes. */
  watch(listener: (identity: Identity | null) => void): void;
  signUp(email: string, password: string): Promise<AuthProblem | null>;
  signIn(email: string, password: string): Promise<AuthProblem | null>;
  resetPassword(email: string, language: string): Promise<AuthProblem | null>;
  confirmPassword(password: string): Promise<AuthProblem | null>;
  /** Does nothing if another account has signed in since. */
  signOut(uid: string): Promise<void>;
}

export type ChangePage = { records: LearnerRecord[]; cursor: Cursor | undefined; hasMore: boolean };

/** The server, as one account sees it. Every method rejects with a `Failure`. */
export interface Remote {
  /** A document, or null if there is none. */
  read<T>(path: string, schema: z.ZodType<T>): Promise<T | null>;
  /** A collection, or what was written to it after `since`, with the cursor for the next time. */
  list<T>(
    collection: string,
    schema: z.ZodType<T>,
    since?: Cursor,
  ): Promise<{ records: T[]; cursor: Cursor }>;
  count(collection: string): Promise<number>;
  /** Reads a document and writes what `change` makes of it, as one step. Null stands for none. */
  revise<T extends object>(
    path: string,
    schema: z.ZodType<T>,
    change: (stored: T | null) => T | null,
  ): Promise<T | null>;
  /** Merges the records into the server's, all or none, and gives what it then holds. */
  push(records: LearnerRecord[]): Promise<LearnerRecord[]>;
  /** The next page of what was written after `since`. It has a cursor only if it has news. */
  changes(kind: FollowedKind, since: Cursor | undefined): Promise<ChangePage>;
  call<T>(name: string, data: unknown, schema: z.ZodType<T>): Promise<T>;
  isEditor(): Promise<boolean>;
}

export interface Backend {
  accounts: Accounts;
  /** Its requests fail as `signed_out` unless that very account is signed in. */
  remoteFor(uid: string): Remote;
  /** Needs no sign-in, as a deleted account has none. */
  accountExists(uid: string): Promise<boolean>;
}
