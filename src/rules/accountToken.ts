import { v5 as uuidV5 } from "uuid";

/** Changing it would part every purchase already made from its account. */
const NAMESPACE = "6f0c1a0e-52d3-4b7e-9c41-7d2a8e35b9f4";

/** Names an account to the app stores. Apple takes only a UUID, which a Firebase uid is not. */
export const accountTokenOf = (uid: string): string => uuidV5(uid, NAMESPACE);
