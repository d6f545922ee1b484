import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Avatar } from "@/components/art/Avatar";
import { castMember, type Person } from "@/components/art/person";
import { Notice, OptionCard, Text } from "@/components/ui";
import type { DraftLine } from "@/data/line";
import { COACH_NAMES, type Draft } from "@/data/unit";
import { wordingOf, type Voice } from "@/rules/editing/derived";
import { isRecorded, isSameSlot } from "@/rules/editing/slots";
import { selectIsMine, selectUploads } from "@/state/editor/selectors";
import { useAppSelector, useServices } from "@/state/hooks";

import { useCast } from "../cast/useCast";
import { EditorScreen } from "../frame/EditorScreen";
import { WithDraft } from "../frame/WithMaterial";
import { NoUploadsNotice } from "../media/NoUploadsNotice";
import type { EditorScreenProps } from "../routes";

import { BoothLine } from "./BoothLine";

type Reader = { id: string; name: string; person: Person; voice: Voice; lines: DraftLine[] };

export function BoothScreen({ route }: EditorScreenProps<"EditorBooth">) {
  return <WithDraft {...route.params}>{(draft) => <Booth draft={draft} />}</WithDraft>;
}

/** The coach reads every line, and each character their own. */
function useReaders(draft: Draft): Reader[] {
  const { t } = useTranslation();
  const lines = draft.lines.filter((line) => wordingOf(line.text_en) !== "");
  const name = t("editor.booth.coach", { name: COACH_NAMES[draft.coach] });
  const coach: Reader = { id: "", name, person: castMember(draft.coach), voice: "coach", lines };
  const characters = useCast(draft).map((person): Reader => ({
    id: person.id,
    name: person.name || t("editor.cast.unnamed"),
    person,
    voice: "character",
    lines: lines.filter((line) => line.character_id === person.id),
  }));
  return [coach, ...characters].filter((reader) => reader.lines.length > 0);
}

function Booth({ draft }: { draft: Draft }) {
  const { t } = useTranslation();
  const address = { kind: "drafts", id: draft.id } as const;
  const { mediaStore } = useServices();
  const canRecord = useAppSelector((state) => selectIsMine(state, address)) && !!mediaStore;
  const readers = useReaders(draft);
  const [place, setPlace] = useState<{ readerId: string; index: number }>();
  const reader = readers.find(({ id }) => id === place?.readerId);
  const line = place && reader?.lines[place.index];
  const uploads = useAppSelector(selectUploads);

  /** A take counts from when it is kept, though offline it reaches its line only later. */
  const isDone = (each: DraftLine, voice: Voice) =>
    isRecorded(each, voice) ||
    uploads.some(({ slot }) => isSameSlot(slot, { use: voice, holder_id: each.id }));

  /** At the first line that is left, or from the top once none is. */
  function begin({ id, voice, lines }: Reader) {
    const firstLeft = lines.findIndex((each) => !isDone(each, voice));
    setPlace({ readerId: id, index: Math.max(firstLeft, 0) });
  }

  if (reader && line) {
    return (
      <BoothLine
        key={line.id}
        line={line}
        reader={reader}
        steps={{ step: place.index + 1, total: reader.lines.length }}
        onNext={() => setPlace({ ...place, index: place.index + 1 })}
        onExit={() => setPlace(undefined)}
      />
    );
  }
  return (
    <EditorScreen address={address} title={t("editor.booth.title")}>
      <NoUploadsNotice />
      {reader && (
        <Notice kind="success" message={t("editor.booth.finished", { name: reader.name })} />
      )}
      <Text color="muted">
        {t(readers.length > 0 ? "editor.booth.intro" : "editor.booth.empty")}
      </Text>
      {canRecord &&
        readers.map((option) => (
          <OptionCard
            key={option.id}
            picture={<Avatar person={option.person} size={64} />}
            title={option.name}
            detail={t("editor.booth.recorded", {
              done: option.lines.filter((each) => isDone(each, option.voice)).length,
              total: option.lines.length,
            })}
            onPress={() => begin(option)}
          />
        ))}
    </EditorScreen>
  );
}
