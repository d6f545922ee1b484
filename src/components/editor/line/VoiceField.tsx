import { useTranslation } from "react-i18next";

import type { Voice } from "@/rules/editing/derived";
import { hasOwnCharacterAudio, needsOwnCharacterAudio } from "@/rules/editing/slots";
import { standingMismatch } from "@/rules/editing/wordTimes";
import { selectMismatches } from "@/state/editor/selectors";
import { useAppSelector } from "@/state/hooks";

import { MediaField } from "../media/MediaField";
import { MismatchNotice } from "../media/TakeParts";

import type { LineForm } from "./useLineForm";

/** The whole line, as the coach or its character says it. */
export function VoiceField({ form: { line, targetOf }, voice }: { form: LineForm; voice: Voice }) {
  const { t } = useTranslation();
  const mismatch = standingMismatch(line, voice, useAppSelector(selectMismatches));
  const isBorrowed = voice === "character" && !hasOwnCharacterAudio(line);
  const isNeeded = isBorrowed && needsOwnCharacterAudio(line);
  return (
    <>
      <MediaField
        label={t(`editor.field.${voice}_audio_url`)}
        target={targetOf(voice)}
        mediaKey={isBorrowed ? null : line[`${voice}_audio_url`]}
        timing={line[`${voice}_timing`]}
        script={line.text_en}
        fallback={t(`editor.line.without.${isNeeded ? "anyVoice" : voice}`)}
      />
      {mismatch && !isBorrowed && <MismatchNotice mismatch={mismatch} />}
    </>
  );
}
