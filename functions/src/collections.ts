import { getFirestore } from "firebase-admin/firestore";

import type { Kind } from "@/data/material";

type ReadByTheApp = Kind | "users" | "entitlements" | "catalog" | "units";
type ServerOnly = "extracts" | "shipped" | "purchases" | "deletions" | "usage";

export const collection = (name: ReadByTheApp | ServerOnly) => getFirestore().collection(name);
