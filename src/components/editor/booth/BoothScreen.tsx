import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Avatar } from "@/components/art/Avatar";
import { castMember, type Person } from "@/components/art/person";
import { Notice, OptionCard, Text } from "@/components/ui";
import type { DraftLine } from "@/data/line";
import { COACH_NAMES, type Draft } from "@/data/unit";
import { wordingOf, type Voice } from "@/rules/editing/derived";
import { isRecorded } from "@/rules/editing/slots";
import { selectIsMine } from "@/state/editor/selectors";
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
        readers.map(({ id, name, person, voice, lines }) => (
          <OptionCard
            key={id}
            picture={<Avatar person={person} size={64} />}
            title={name}
            detail={t("editor.booth.recorded", {
              done: lines.filter((each) => isRecorded(each, voice)).length,
              total: lines.length,
            })}
            onPress={() => setPlace({ readerId: id, index: 0 })}
          />
        ))}
    </EditorScreen>
  );
}
