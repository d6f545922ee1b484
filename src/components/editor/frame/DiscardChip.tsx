import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Chip, ConfirmSheet } from "@/components/ui";
import type { Address, Kind, Material } from "@/data/material";
import { discardEdits } from "@/state/editor/edits";
import { selectCopy } from "@/state/editor/selectors";
import { useAppDispatch, useAppSelector } from "@/state/hooks";

function nameOf(record: Material[Kind]): string {
  if ("lines" in record) return record.title_en;
  return "name" in record ? record.name : record.title;
}

/** It asks first, and names the record, which need not be the one on screen. */
export function DiscardChip({ address }: { address: Address }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const copy = useAppSelector((state) => selectCopy(state, address));
  const [isAsking, setAsking] = useState(false);
  if (!copy) return null;
  const name = nameOf(copy.current) || t("editor.untitled");

  function discard() {
    setAsking(false);
    dispatch(discardEdits(address));
  }

  return (
    <>
      <Chip tone="card" label={t("editor.save.discard")} onPress={() => setAsking(true)} />
      {isAsking && (
        <ConfirmSheet
          title={t("editor.save.discardQuestion", { name })}
          message={t("editor.forGood")}
          confirmLabel={t("editor.save.discard")}
          onConfirm={discard}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
