import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Avatar } from "@/components/art/Avatar";
import { Button, Chevron, ListCard, Row, Text } from "@/components/ui";
import type { Draft } from "@/data/unit";
import { MAX_LINES } from "@/rules/editing/blanks";
import { moved, type Step } from "@/rules/editing/lists";
import { addLine } from "@/state/editor/additions";
import { editDraft } from "@/state/editor/edits";
import { useAppDispatch } from "@/state/hooks";

import { personIn, useCast } from "../cast/useCast";
import { useCanEdit } from "../form/CanEdit";
import { MoveButtons, ReorderToggle } from "../form/Reordering";
import { ListHeading } from "../form/layout";
import { useEditorNavigation } from "../routes";

import { useLineStatus } from "./useLineStatus";

export function LineList({ draft }: { draft: Draft }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useEditorNavigation();
  const canEdit = useCanEdit();
  const cast = useCast(draft);
  const statusOf = useLineStatus(draft);
  const [isReordering, setReordering] = useState(false);
  const { id: unitId, lines } = draft;
  const isFull = lines.length >= MAX_LINES;

  const open = (lineId: string) => navigation.navigate("EditorLine", { unitId, lineId });
  const move = (lineId: string, step: Step) =>
    dispatch(editDraft(unitId, (now) => ({ ...now, lines: moved(now.lines, lineId, step) })));

  return (
    <>
      <ListHeading title={t("editor.unit.lines")}>
        {canEdit && lines.length > 1 && (
          <ReorderToggle isOn={isReordering} onChange={setReordering} />
        )}
      </ListHeading>
      {lines.length === 0 ? (
        <Text color="muted">{t("editor.unit.noLines")}</Text>
      ) : (
        <ListCard>
          {lines.map((line, index) => (
            <Row
              key={line.id}
              english={line.text_en !== ""}
              title={line.text_en || t("editor.line.title", { number: index + 1 })}
              {...statusOf(line)}
              leading={<Avatar person={personIn(cast, line)} mood={line.mood} size={40} />}
              trailing={
                isReordering ? (
                  <MoveButtons
                    name={line.text_en}
                    canMove={(step) => index + step in lines}
                    onMove={(step) => move(line.id, step)}
                  />
                ) : (
                  <Chevron />
                )
              }
              onPress={isReordering ? undefined : () => open(line.id)}
            />
          ))}
        </ListCard>
      )}
      {canEdit && isFull && <Text color="muted">{t("editor.unit.full", { max: MAX_LINES })}</Text>}
      {canEdit && !isFull && (
        <Button
          tone="soft"
          icon="plus"
          label={t("editor.line.add")}
          onPress={() => navigation.isFocused() && open(dispatch(addLine(unitId)))}
        />
      )}
    </>
  );
}
