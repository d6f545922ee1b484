import { getFirestore } from "firebase-admin/firestore";

/** What editors own. */
export const MATERIAL = ["stories", "characters", "drafts"] as const;
export type MaterialKind = (typeof MATERIAL)[number];

type ReadByTheApp = MaterialKind | "users" | "entitlements" | "catalog" | "units";
type ServerOnly = "extracts" | "shipped" | "purchases" | "deletions" | "usage";

export const collection = (name: ReadByTheApp | ServerOnly) => getFirestore().collection(name);
