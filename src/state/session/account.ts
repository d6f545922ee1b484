import type { Identity } from "@/data/local";
import type { TakeScore } from "@/data/scoring";
import type { Unit } from "@/data/unit";
import type { Services } from "@/services/services";
import { sharedByKey } from "@/services/sharedByKey";
import type { Worker } from "@/services/worker";
import { openAccountStorage } from "@/storage/accountStorage";

type LearnerJob =
  "refresh" | "outbox" | "echo" | "scores" | "receipts" | "ahead" | "downloads" | "uploads";
type EditorJob = "material" | "edits" | "editorUploads";
export type JobName = LearnerJob | EditorJob;

export type Account = ReturnType<typeof createAccount>;

/** What exists only while one account is signed in. */
export function createAccount(services: Services, identity: Identity) {
  const workers = new Map<JobName, Worker>();
  return {
    ...identity,
    remote: services.backend.remoteFor(identity.uid),
    local: openAccountStorage(services, identity.uid),
    workers,
    wake: (job: JobName, delayMs?: number) => workers.get(job)?.wake(delayMs),
    unitRequests: sharedByKey<Unit>(),
    scoreRequests: sharedByKey<TakeScore | null>(),
  };
}
