import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Chip, Notice } from "@/components/ui";
import { useHasLasted } from "@/hooks/useHasLasted";
import { selectIsOnline } from "@/state/device/slice";
import { useAppDispatch, useAppSelector, useServices } from "@/state/hooks";
import { selectCannotSave, selectSendDelayMs, selectWaiting } from "@/state/sync/selectors";
import { syncNow } from "@/state/sync/thunks";

/** Online, work is sent in a moment. Only what takes longer than this is worth a word. */
const PATIENCE_MS = 15_000;

/** One sentence on what has yet to reach the server, or null if nothing has. */
function useWaitingMessage(): string | null {
  const { t } = useTranslation();
  const { mediaStore } = useServices();
  const { changes, takes, performances } = useAppSelector(selectWaiting);
  const items = [
    changes > 0 && t("downloads.waiting.progress"),
    takes > 0 && t("downloads.waiting.takes", { count: takes }),
    // Without a store a performance is never uploaded, so it is not waiting.
    mediaStore && performances > 0 && t("downloads.waiting.performances", { count: performances }),
  ].filter(Boolean);
  return items.length > 0 ? t("downloads.waiting.list", { items: items.join(", ") }) : null;
}

/** Says why work has not reached the server. While all is well it shows nothing. */
export function WaitingNotice() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isOnline = useAppSelector(selectIsOnline);
  const isFull = useAppSelector(selectCannotSave);
  const { refused } = useAppSelector(selectWaiting);
  const waiting = useWaitingMessage();
  const delayMs = useAppSelector(selectSendDelayMs);
  const isStuck = useHasLasted(isOnline && waiting !== null, delayMs + PATIENCE_MS);
  const retry = (
    <Chip
      tone="card"
      icon="rotate-right"
      label={t("common.retry")}
      onPress={() => dispatch(syncNow())}
    />
  );

  if (isFull) {
    const openDownloads = () => navigation.navigate("Downloads");
    return (
      <Notice kind="error" message={t("downloads.waiting.full")}>
        <Chip tone="card" label={t("downloads.space.free")} onPress={openDownloads} />
      </Notice>
    );
  }
  if (!isOnline) {
    const message = waiting ?? t("downloads.waiting.nothing");
    return <Notice icon="wifi" title={t("downloads.waiting.offline")} message={message} />;
  }
  if (refused > 0) {
    return (
      <Notice kind="error" message={t("downloads.waiting.refused", { count: refused })}>
        {retry}
      </Notice>
    );
  }
  return waiting && isStuck ? (
    <Notice icon="clock" title={t("downloads.waiting.slow")} message={waiting}>
      {retry}
    </Notice>
  ) : null;
}
