import { selectUnitAccess, selectUnitSummary } from "@/state/course/selectors";
import type { RootState } from "@/state/reducer";

export type DownloadStatus =
  | "none"
  | "queued"
  | "waiting_for_network"
  | "waiting_for_wifi"
  | "downloading"
  | "failed"
  | "done"
  /** It came inside the app. */
  | "included";

/** A republished unit is `queued` again by itself. */
export function selectDownloadStatus(state: RootState, unitId: string): DownloadStatus {
  const { wanted, bytesDone, failures } = state.downloads;
  const { connection, preferences } = state.device;
  const [download, unit] = [wanted[unitId], selectUnitSummary(state, unitId)];
  if (!download || !unit) return "none";
  if ((download.revision ?? 0) >= unit.revision) return download.included ? "included" : "done";
  if (download.included || selectUnitAccess(state, unitId)?.kind === "paywall") return "none";
  if (connection === "none") return "waiting_for_network";
  const needsWifi = preferences.wifiOnly && !download.anyNetwork;
  if (connection === "cellular" && needsWifi) return "waiting_for_wifi";
  if (failures[unitId]) return "failed";
  return unitId in bytesDone ? "downloading" : "queued";
}

export const selectIsDownloaded = (state: RootState, unitId: string) =>
  ["done", "included"].includes(selectDownloadStatus(state, unitId));

/** Out of the unit's `media_bytes`. */
export const selectDownloadedBytes = (state: RootState, unitId: string) =>
  (selectIsDownloaded(state, unitId)
    ? selectUnitSummary(state, unitId)?.media_bytes
    : state.downloads.bytesDone[unitId]) ?? 0;

/** Why a download is `failed`. */
export const selectDownloadFailure = (state: RootState, unitId: string) =>
  state.downloads.failures[unitId];
