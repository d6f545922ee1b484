import { runTransaction, type Firestore, type Transaction } from "firebase/firestore/lite";

/** Enough to get past another device's write. The caller sees to longer troubles. */
const ATTEMPTS = 3;

export const inTransaction = <T>(
  firestore: Firestore,
  work: (transaction: Transaction) => Promise<T>,
) => runTransaction(firestore, work, { maxAttempts: ATTEMPTS });
