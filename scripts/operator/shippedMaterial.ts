import { createHash } from "node:crypto";

import { FieldValue, type DocumentData, type Transaction } from "firebase-admin/firestore";

import { FORMAT_VERSION } from "@/data/basics";
import type { Kind } from "@/data/material";

import { collection } from "../../functions/src/collections";

// shipped/{kind}-{id} holds the digest of what was last brought in from the course's files.
// A stored record with that digest is one that nobody has edited since.

type Material = { id: string };

const withSortedKeys = (_key: string, value: unknown) =>
  value && typeof value === "object" && !Array.isArray(value)
    ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)))
    : value;

const digestOf = ({ v, owner_id, revision, synced_at, ...content }: DocumentData) =>
  createHash("sha256").update(JSON.stringify(content, withSortedKeys)).digest("hex");

const stampOf = (kind: Kind, { id }: Material) => collection("shipped").doc(`${kind}-${id}`);

/**
 * Of the records that changed in the files, gives those to write, each with its stored version,
 * and the paths of those to leave because an editor has changed or deleted them.
 */
export async function compareWithStored<T extends Material>(
  transaction: Transaction,
  kind: Kind,
  records: T[],
) {
  const toWrite: { record: T; stored: DocumentData | undefined }[] = [];
  const kept: string[] = [];
  const stamps = await transaction.get(collection("shipped"));
  const digests = new Map(stamps.docs.map((stamp) => [stamp.id, String(stamp.get("digest"))]));
  for (const record of records) {
    const lastShipped = digests.get(stampOf(kind, record).id);
    if (lastShipped === digestOf(record)) continue;
    const stored = (await transaction.get(collection(kind).doc(record.id))).data();
    if (lastShipped === (stored && digestOf(stored))) toWrite.push({ record, stored });
    else kept.push(`${kind}/${record.id}`);
  }
  return { toWrite, kept };
}

/** Gives the paths that it wrote. */
export const writeShipped = (transaction: Transaction, kind: Kind, records: Material[]) =>
  records.map((record) => {
    transaction.set(collection(kind).doc(record.id), {
      ...record,
      v: FORMAT_VERSION,
      synced_at: FieldValue.serverTimestamp(),
    });
    transaction.set(stampOf(kind, record), { v: FORMAT_VERSION, digest: digestOf(record) });
    return `${kind}/${record.id}`;
  });
