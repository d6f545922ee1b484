import { selectUnitAccess, selectUnitSummary } from "@/state/course/selectors";
import type { RootState } from "@/state/reducer";

import {
  selectDownloadedBytes,
  selectDownloadFailure,
  selectDownloadStatus,
  type DownloadStatus,
} from "./selectors";

/** Several units show the first of these that any of them has. */
const BY_PRECEDENCE = [
  "downloading",
  "failed",
  "queued",
  "waiting_for_network",
  "waiting_for_wifi",
  "none",
  "done",
] as const satisfies DownloadStatus[];

/** Some units as one download. Null if each came inside the app or lies behind the paywall. */
export function selectCombinedDownload(state: RootState, unitIds: string[]) {
  const statusOf = (id: string) => selectDownloadStatus(state, id);
  const ids = unitIds.filter(
    (id) => statusOf(id) !== "included" && selectUnitAccess(state, id)?.kind !== "paywall",
  );
  const status = BY_PRECEDENCE.find((each) => ids.some((id) => statusOf(id) === each));
  if (!status) return null;
  const sum = (bytesOf: (id: string) => number) => ids.reduce((all, id) => all + bytesOf(id), 0);
  return {
    status,
    totalBytes: sum((id) => selectUnitSummary(state, id)?.media_bytes ?? 0),
    heldBytes: sum((id) => selectDownloadedBytes(state, id)),
    failure: ids.map((id) => selectDownloadFailure(state, id)).find(Boolean),
  };
}
