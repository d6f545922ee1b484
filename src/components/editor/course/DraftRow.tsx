import { memo } from "react";
import { useTranslation } from "react-i18next";

import { Chevron, IconBadge, Row } from "@/components/ui";
import { moveUnit, selectNeighbour } from "@/state/editor/ordering";
import { selectCopy, selectIsMine, selectStanding } from "@/state/editor/selectors";
import { useAppDispatch, useAppSelector } from "@/state/hooks";

import { MoveButtons } from "../form/Reordering";
import { useEditorNavigation } from "../routes";

const BADGES = {
  draft: { icon: "pen", tone: "disabled" },
  published: { icon: "check", tone: "soft" },
  changed: { icon: "arrow-up", tone: "cue" },
  conflict: { icon: "code-compare", tone: "cue" },
} as const;

type Props = { id: string; isReordering: boolean };

export const DraftRow = memo(function DraftRow({ id, isReordering }: Props) {
  const { t } = useTranslation();
  const navigation = useEditorNavigation();
  const copy = useAppSelector((state) => selectCopy(state, { kind: "drafts", id }));
  const standing = useAppSelector((state) => selectStanding(state, id));
  const isMine = useAppSelector((state) => selectIsMine(state, { kind: "drafts", id }));
  if (!copy) return null;
  const { order, level, title_en } = copy.current;
  const status = copy.conflicts.length > 0 ? "conflict" : standing;
  const details = [level, t(`editor.standing.${status}`), !isMine && t("editor.readOnly.title")];
  return (
    <Row
      english={title_en !== ""}
      title={`${order}. ${title_en || t("editor.untitled")}`}
      detail={details.filter(Boolean).join(" · ")}
      leading={!isReordering && <IconBadge {...BADGES[status]} size={40} />}
      trailing={isReordering ? <MoveUnit id={id} name={title_en} /> : <Chevron />}
      onPress={isReordering ? undefined : () => navigation.navigate("EditorUnit", { unitId: id })}
    />
  );
});

function MoveUnit({ id, name }: { id: string; name: string }) {
  const dispatch = useAppDispatch();
  const above = useAppSelector((state) => selectNeighbour(state, id, -1));
  const below = useAppSelector((state) => selectNeighbour(state, id, 1));
  return (
    <MoveButtons
      name={name}
      canMove={(step) => (step < 0 ? above : below) !== undefined}
      onMove={(step) => dispatch(moveUnit(id, step))}
    />
  );
}
