import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { Button, ListCard } from "@/components/ui";
import type { DraftLine } from "@/data/line";
import type { Draft } from "@/data/unit";
import { MAX_LINES } from "@/rules/editing/blanks";
import { without } from "@/rules/editing/lists";
import { addLine } from "@/state/editor/additions";
import { editDraft } from "@/state/editor/edits";
import { selectIsMine } from "@/state/editor/selectors";
import { timeWordsSoon } from "@/state/editor/timing";
import { useAppDispatch, useAppSelector } from "@/state/hooks";

import { DeleteRow } from "../form/DeleteRow";
import { FormCard } from "../form/layout";
import { EditorScreen } from "../frame/EditorScreen";
import { WithDraft } from "../frame/WithMaterial";
import { useEditorNavigation, type EditorScreenProps } from "../routes";

import { ChunksSection } from "./ChunksSection";
import { ExercisesSection } from "./ExercisesSection";
import { ActingSection, NotesSection, VideosSection } from "./OptionalSections";
import { ScriptCard } from "./ScriptCard";
import { useLineForm } from "./useLineForm";
import { VoiceField } from "./VoiceField";
import { WordsSection } from "./WordsSection";

export function LineScreen({ route }: EditorScreenProps<"EditorLine">) {
  const { unitId, lineId } = route.params;
  return (
    <WithDraft unitId={unitId}>
      {(draft) => {
        const line = draft.lines.find(({ id }) => id === lineId);
        return line && <LinePage key={lineId} draft={draft} line={line} />;
      }}
    </WithDraft>
  );
}

function LinePage({ draft, line }: { draft: Draft; line: DraftLine }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useEditorNavigation();
  const address = { kind: "drafts", id: draft.id } as const;
  const isMine = useAppSelector((state) => selectIsMine(state, address));
  const form = useLineForm(line);
  const number = draft.lines.indexOf(line) + 1;
  const next = draft.lines[number];
  useEffect(() => () => dispatch(timeWordsSoon(draft.id)), [dispatch, draft.id]);

  function remove() {
    navigation.goBack();
    dispatch(editDraft(draft.id, (now) => ({ ...now, lines: without(now.lines, line.id) })));
  }

  const onward = (
    <Button
      icon={next ? "arrow-right" : "plus"}
      label={t(next ? "editor.line.next" : "editor.line.addAnother")}
      disabled={!next && line.text_en === ""}
      onPress={() => navigation.setParams({ lineId: next?.id ?? dispatch(addLine(draft.id)) })}
    />
  );

  return (
    <EditorScreen
      address={address}
      title={t("editor.line.title", { number })}
      footer={(next || (isMine && number < MAX_LINES)) && onward}
    >
      <ScriptCard draft={draft} form={form} />
      <FormCard>
        <VoiceField form={form} voice="coach" />
      </FormCard>
      <ListCard>
        <NotesSection form={form} />
        <WordsSection form={form} />
        <ChunksSection form={form} />
        <ExercisesSection draft={draft} line={line} />
        <ActingSection form={form} />
        <VideosSection form={form} />
      </ListCard>
      <DeleteRow
        label={t("editor.line.delete")}
        question={t("editor.line.deleteQuestion", { number })}
        warning={t("editor.line.deleteWarning")}
        onDelete={remove}
      />
    </EditorScreen>
  );
}
