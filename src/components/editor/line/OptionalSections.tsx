import { useTranslation } from "react-i18next";

import type { DraftLine } from "@/data/line";
import { hasOwnCharacterAudio, needsOwnCharacterAudio } from "@/rules/editing/slots";

import { ChoiceField } from "../form/ChoiceField";
import { ENGLISH_INPUT, Field, ListField, SentenceField } from "../form/Field";
import type { FieldName } from "../form/fieldNames";
import { Section } from "../form/Section";
import { useOptions } from "../form/useOptions";
import { MediaField } from "../media/MediaField";

import type { LineForm } from "./useLineForm";
import { VoiceField } from "./VoiceField";

type Props = { form: LineForm };

const VIDEOS = ["coach_video", "grammar_video"] as const;

/** The labels of the fields that hold something. */
function useSummary(line: DraftLine, names: (FieldName & keyof DraftLine)[]): string {
  const { t } = useTranslation();
  const filled = names.filter((name) => String(line[name] ?? "") !== "");
  return filled.map((name) => t(`editor.field.${name}`)).join(" · ") || t("editor.optional");
}

export function NotesSection({ form: { line, control } }: Props) {
  const { t } = useTranslation();
  const summary = useSummary(line, ["grammar_note_es", "pattern", "pronunciation_note_es"]);
  return (
    <Section icon="lightbulb" title={t("editor.line.notes")} summary={summary}>
      <Field control={control} name="grammar_note_es" hint={t("editor.hint.emphasis")} multiline />
      <ListField
        control={control}
        name="pattern"
        hint={t("editor.hint.pattern")}
        {...ENGLISH_INPUT}
      />
      <Field control={control} name="pronunciation_note_es" multiline />
    </Section>
  );
}

export function ActingSection({ form }: Props) {
  const { t } = useTranslation();
  const { line, control } = form;
  const voice = hasOwnCharacterAudio(line) ? (["character_audio_url"] as const) : [];
  const summary = useSummary(line, ["mood", "caption_es", ...voice]);
  const isMute = needsOwnCharacterAudio(line);
  return (
    <Section
      icon="masks-theater"
      title={t("editor.line.acting")}
      summary={isMute ? t("editor.lineStatus.no_perform_audio") : summary}
      hasProblem={isMute}
    >
      <ChoiceField control={control} name="mood" options={useOptions().mood} />
      <SentenceField control={control} name="caption_es" hint={t("editor.hint.caption_es")} />
      <VoiceField form={form} voice="character" />
    </Section>
  );
}

export function VideosSection({ form: { line, targetOf } }: Props) {
  const { t } = useTranslation();
  const summary = useSummary(line, ["coach_video_url", "grammar_video_url"]);
  return (
    <Section icon="video" title={t("editor.line.videos")} summary={summary}>
      {VIDEOS.map((use) => (
        <MediaField
          key={use}
          label={t(`editor.field.${use}_url`)}
          target={targetOf(use)}
          mediaKey={line[`${use}_url`]}
        />
      ))}
    </Section>
  );
}
