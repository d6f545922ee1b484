import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "@/components/ui";
import { proposedChunks } from "@/rules/editing/proposals";
import { isSameData } from "@/rules/merge";
import { chunkRange } from "@/rules/writtenWords";
import { editLine } from "@/state/editor/edits";
import { useAppDispatch } from "@/state/hooks";

import { useCanEdit } from "../form/CanEdit";
import { ENGLISH_INPUT, ListField } from "../form/Field";
import { ChipRow } from "../form/layout";
import { Section } from "../form/Section";
import { MediaField } from "../media/MediaField";

import type { LineForm } from "./useLineForm";

export function ChunksSection({ form: { line, control, targetOf } }: { form: LineForm }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [showsAudio, setShowsAudio] = useState(false);
  const stray = line.chunks.find((chunk) => !chunkRange(line.text_en, chunk));
  const chunks = proposedChunks(line.text_en);
  const canPropose = useCanEdit() && !isSameData(chunks, line.chunks);
  return (
    <Section
      icon="puzzle-piece"
      title={t("editor.line.chunks")}
      summary={line.chunks.join(" · ") || t("editor.line.noChunks")}
      hasProblem={stray !== undefined}
    >
      <ListField
        control={control}
        name="chunks"
        hint={t("editor.hint.chunks")}
        error={stray && t("editor.line.strayChunk", { chunk: stray })}
        autoCapitalize="none"
        {...ENGLISH_INPUT}
      />
      <ChipRow>
        {canPropose && (
          <Chip
            icon="wand-magic-sparkles"
            label={t("editor.line.proposeChunks")}
            onPress={() => dispatch(editLine(line, (now) => ({ ...now, chunks })))}
          />
        )}
        {!showsAudio && line.chunks.length > 0 && (
          <Chip
            icon="volume-high"
            label={t("editor.line.chunkAudio")}
            onPress={() => setShowsAudio(true)}
          />
        )}
      </ChipRow>
      {showsAudio &&
        [...new Set(line.chunks)].map((text) => {
          const clip = line.chunk_clips.find((each) => each.text === text);
          return (
            <MediaField
              key={text}
              label={text}
              script={text}
              target={targetOf("chunk", text)}
              mediaKey={clip?.audio_url ?? null}
              timing={clip?.timing}
              fallback={t("editor.line.without.part")}
            />
          );
        })}
    </Section>
  );
}
