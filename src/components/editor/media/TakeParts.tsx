import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { peaksOf } from "@/audio/loudness";
import { durationMs } from "@/audio/samples";
import { OpenSettingsButton } from "@/components/audio/OpenSettingsButton";
import { RecordButton } from "@/components/audio/RecordButton";
import { Button, FailureNotice, Notice } from "@/components/ui";
import type { Mismatch } from "@/rules/editing/wordTimes";

import { SoundBar } from "./FilePreview";
import type { TakeSession } from "./useTake";

type Props = { session: TakeSession };
type Leave = { label: string; onPress: () => void };

export function MismatchNotice({ mismatch: { missed } }: { mismatch: Mismatch }) {
  const { t } = useTranslation();
  const message =
    missed.length > 0
      ? t("editor.take.missed", { words: missed.join(", ") })
      : t("editor.take.saysMore");
  return (
    <Notice
      kind="waiting"
      icon="triangle-exclamation"
      title={t("editor.take.mismatch")}
      message={message}
    />
  );
}

/** The latest take, and whether it says its line. */
export function TakeReview({ session: { take, check, failure } }: Props) {
  const { t } = useTranslation();
  const timing = useMemo(
    () => take && { peaks: peaksOf(take.samples), duration_ms: durationMs(take.samples) },
    [take],
  );
  return (
    <>
      {take && (
        <SoundBar sound={{ path: take.path }} label={t("editor.take.listen")} timing={timing} />
      )}
      {typeof check === "string" ? (
        <Notice
          kind={check === "matches" ? "success" : "info"}
          message={t(`editor.take.${check}`)}
        />
      ) : (
        check && <MismatchNotice mismatch={check} />
      )}
      <FailureNotice failure={failure} />
    </>
  );
}

/** The button under the microphone is always there, so that it never moves under the thumb. */
export function TakeControls({ session, leave }: Props & { leave: Leave }) {
  const { t } = useTranslation();
  const { recorder, take, check, keep } = session;
  const isDoubtful = check !== null && typeof check !== "string";
  return (
    <>
      {recorder.notice === "denied" && <OpenSettingsButton />}
      <RecordButton recorder={recorder} size="small" hint={take && t("editor.take.again")} />
      {take ? (
        <Button
          icon="check"
          tone={isDoubtful ? "soft" : "primary"}
          label={t(isDoubtful ? "editor.take.keepAnyway" : "editor.take.keep")}
          onPress={keep}
        />
      ) : (
        <Button tone="soft" {...leave} />
      )}
    </>
  );
}
