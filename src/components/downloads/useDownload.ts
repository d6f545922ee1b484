import prettyBytes from "pretty-bytes";
import { useTranslation } from "react-i18next";
import { shallowEqual, useStore } from "react-redux";

import type { IconName } from "@/components/ui";
import { selectCombinedDownload } from "@/state/downloads/combined";
import { selectIsDownloaded } from "@/state/downloads/selectors";
import { downloadOnMobileData, downloadUnits, removeDownloads } from "@/state/downloads/thunks";
import { useAppDispatch, useAppSelector, useServices } from "@/state/hooks";
import type { RootState } from "@/state/reducer";
import { selectIsPreview } from "@/state/session/selectors";

type Action = { label: string; onPress: () => void };

/** `advance` moves the download on; `undo` cancels or removes it. */
type Standing = { icon: IconName; detail: string; advance?: Action; undo?: Action };

function useActions(unitIds: string[]) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const start = () => dispatch(downloadUnits(unitIds));
  const unfinished = () => unitIds.filter((id) => !selectIsDownloaded(store.getState(), id));
  return {
    start: { label: t("downloads.start"), onPress: start },
    retry: { label: t("common.retry"), onPress: start },
    goAhead: {
      label: t("downloads.useMobileData"),
      onPress: () => dispatch(downloadOnMobileData(unitIds)),
    },
    cancel: {
      label: t("downloads.cancel"),
      onPress: () => dispatch(removeDownloads(unfinished())),
    },
    remove: { label: t("downloads.remove"), onPress: () => dispatch(removeDownloads(unitIds)) },
  };
}

/** How the download of some units stands, in words. Null where there is nothing to download. */
export function useDownload(unitIds: string[]) {
  const { t } = useTranslation();
  const { mediaStore } = useServices();
  const isPreview = useAppSelector(selectIsPreview);
  const download = useAppSelector((state) => selectCombinedDownload(state, unitIds), shallowEqual);
  const { start, retry, goAhead, cancel, remove } = useActions(unitIds);
  if (!download || !mediaStore || isPreview) return null;

  const { status, totalBytes, heldBytes, failure = "refused" } = download;
  const [total, held] = [prettyBytes(totalBytes), prettyBytes(heldBytes)];
  const missing = prettyBytes(totalBytes - heldBytes);
  const underWay = {
    icon: "arrow-down",
    detail: t("downloads.soFar", { held, total }),
    undo: cancel,
  };
  const standings: Record<typeof status, Standing> = {
    none: { icon: "download", detail: t("downloads.offer", { size: missing }), advance: start },
    queued: underWay,
    downloading: underWay,
    waiting_for_network: {
      icon: "clock",
      detail: t("downloads.left", { size: missing }),
      undo: cancel,
    },
    waiting_for_wifi: {
      icon: "wifi",
      detail: t("downloads.left", { size: missing }),
      advance: goAhead,
      undo: cancel,
    },
    failed: {
      icon: "triangle-exclamation",
      detail: t(`common.failure.${failure}`),
      advance: retry,
      undo: cancel,
    },
    done: { icon: "circle-check", detail: t("downloads.takes", { size: total }), undo: remove },
  };
  const isUnderWay = standings[status] === underWay;
  return {
    ...standings[status],
    status,
    title: t(`downloads.status.${status}`, { count: unitIds.length }),
    percent: isUnderWay ? (100 * heldBytes) / Math.max(1, totalBytes) : null,
  };
}
