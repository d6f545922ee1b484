import { useState } from "react";
import { useTranslation } from "react-i18next";

import { MAX_TAKE_MS } from "@/audio/silence";
import { Chip, ConfirmSheet, FailureNotice, IconButton, Notice, Text } from "@/components/ui";
import { fileKindOf, MAX_MEGABYTES } from "@/rules/editing/mediaFiles";
import { FORMAT_NAMES } from "@/services/picker";
import { emptySlot, type Target } from "@/state/editor/uploads";
import { useAppDispatch } from "@/state/hooks";

import { ChipRow } from "../form/layout";
import { Spinner } from "../form/Spinner";

import { RecordSheet } from "./RecordSheet";
import { useFilePicker } from "./useFilePicker";

type Props = { label: string; target: Target; script?: string; hasFile: boolean };

export function MediaActions({ label, target, script, hasFile }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const kind = fileKindOf(target.slot);
  const picker = useFilePicker(kind, target);
  const [sheet, setSheet] = useState<"record" | "remove">();
  const close = () => setSheet(undefined);
  const limits = {
    formats: FORMAT_NAMES[kind],
    megabytes: MAX_MEGABYTES[kind],
    seconds: MAX_TAKE_MS / 1000,
  };

  function record() {
    picker.forgetRefusal();
    setSheet("record");
  }

  function remove() {
    dispatch(emptySlot(target));
    close();
  }

  return (
    <>
      <ChipRow>
        {kind === "audio" && (
          <Chip icon="microphone" label={t("editor.media.record")} onPress={record} />
        )}
        <Chip icon="upload" label={t("editor.media.pick")} onPress={picker.run} />
        {hasFile && (
          <IconButton
            icon="trash"
            tone="quiet"
            size={40}
            label={t("editor.media.remove")}
            onPress={() => setSheet("remove")}
          />
        )}
        {picker.isBusy && <Spinner />}
      </ChipRow>
      {picker.refusal ? (
        <Notice kind="error" message={t(`editor.refusal.${picker.refusal}`, limits)} />
      ) : (
        <Text variant="small" color="muted">
          {t(kind === "audio" ? "editor.media.audioLimits" : "editor.media.limits", limits)}
        </Text>
      )}
      <FailureNotice failure={picker.failure} />
      {sheet === "record" && (
        <RecordSheet title={label} target={target} script={script} onClose={close} />
      )}
      {sheet === "remove" && (
        <ConfirmSheet
          title={t("editor.media.removeQuestion")}
          message={t("editor.forGood")}
          confirmLabel={t("editor.media.remove")}
          onConfirm={remove}
          onClose={close}
        />
      )}
    </>
  );
}
