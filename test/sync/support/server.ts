import { Failure } from "@/data/failure";
import type { Entitlement } from "@/data/learner";
import type { Identity } from "@/data/local";
import { FOLLOWED_KINDS, learnerRecordSchema, recordKey, type LearnerRecord } from "@/data/records";
import { isSameData, mergeRecord } from "@/rules/merge";
import type { Backend, Remote } from "@/services/backend";

const PAGE_SIZE = 10;

type Stored = { uid: string; record: LearnerRecord; seconds: number };

/** Firebase in memory, quick enough for a thousand histories. emulators.test.ts has the real one. */
export function createServer() {
  const documents = new Map<string, Stored>();
  const server = {
    reads: 0,
    writes: 0,
    entitlements: new Map<string, Entitlement>(),
    deleted: new Set<string>(),
    isRefusing: false,
    refuses: (_record: LearnerRecord) => false,
    newLogin: async (name: string) => ({
      uid: name,
      email: `${name}@tuturno.test`,
      password: name,
    }),
    recordsOf: async (uid: string, kind: string) => storedFor(uid, kind).map((s) => s.record.data),
    connect,
  };

  const storedFor = (uid: string, kind: string) =>
    [...documents.values()].filter((each) => each.uid === uid && each.record.kind === kind);

  function write(uid: string, incoming: LearnerRecord) {
    const key = `${uid}/${recordKey(incoming)}`;
    const held = documents.get(key)?.record;
    const record = learnerRecordSchema.parse(mergeRecord(held?.data, incoming));
    server.reads++;
    if (!isSameData(record, held)) documents.set(key, { uid, record, seconds: ++server.writes });
    return record;
  }

  /** One device's client. Like Firebase Auth, it remembers who is signed in over a restart. */
  function connect(): Backend {
    let current: Identity | null = null;
    const listeners: ((identity: Identity | null) => void)[] = [];

    function become(identity: Identity | null) {
      current = identity;
      listeners.forEach((listener) => listener(identity));
    }

    async function signIn(email: string, password: string) {
      if (!email.startsWith(`${password}@`)) return "wrong_credentials" as const;
      become({ uid: password, email });
      return null;
    }

    function remoteFor(uid: string): Remote {
      const admit = () => {
        if (current?.uid !== uid) throw new Failure("signed_out");
        if (server.isRefusing || server.deleted.has(uid)) throw new Failure("denied");
      };
      return {
        async read(path, schema) {
          admit();
          server.reads++;
          const user = documents.get(`${uid}/${path}`)?.record.data;
          const data = path.startsWith("users/") ? user : server.entitlements.get(uid);
          return data ? schema.parse(data) : null;
        },
        async push(records) {
          admit();
          if (records.some(server.refuses)) throw new Failure("denied");
          const before = server.writes;
          const merged = records.map((record) => write(uid, record));
          const wrote = (kind: string) => storedFor(uid, kind).some((s) => s.seconds > before);
          // The real push stamps the User along with any followed record.
          if (FOLLOWED_KINDS.some(wrote) && !wrote("users")) server.writes++;
          return merged;
        },
        async changes(kind, since) {
          admit();
          const news = storedFor(uid, kind)
            .filter((each) => each.seconds > (since?.seconds ?? 0))
            .sort((a, b) => a.seconds - b.seconds)
            .slice(0, PAGE_SIZE);
          server.reads += Math.max(1, news.length);
          const seconds = Math.max(...news.map((each) => each.seconds));
          const cursor = news.length > 0 ? { seconds, nanoseconds: 0 } : undefined;
          return {
            records: news.map((each) => each.record),
            cursor,
            hasMore: news.length === PAGE_SIZE,
          };
        },
        call: () => Promise.reject(new Failure("not_found")),
        isEditor: async () => false,
      };
    }

    return {
      remoteFor,
      accountExists: async (uid) => !server.deleted.has(uid),
      accounts: {
        watch(listener) {
          listeners.push(listener);
          listener(current);
        },
        signIn,
        signUp: signIn,
        resetPassword: async () => null,
        confirmPassword: async (password) =>
          password === current?.uid ? null : "wrong_credentials",
        async signOut(uid) {
          if (current?.uid === uid) become(null);
        },
      },
    };
  }

  return server;
}
