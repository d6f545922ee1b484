import { useTranslation } from "react-i18next";

import { Button } from "./Button";
import { Sheet } from "./Sheet";
import { Text } from "./Text";

type Props = {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onClose: () => void;
};

/** Asks before something that cannot be undone. */
export function ConfirmSheet({ title, message, confirmLabel, onConfirm, onClose }: Props) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button tone="wrong" label={confirmLabel} onPress={onConfirm} />
          <Button tone="soft" label={t("common.cancel")} onPress={onClose} />
        </>
      }
    >
      <Text color="muted" english="quoted">
        {message}
      </Text>
    </Sheet>
  );
}
