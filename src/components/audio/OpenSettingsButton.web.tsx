import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, Sheet, Text } from "@/components/ui";

const STEPS = ["open", "allow", "back"] as const;

/** A page cannot open the browser's settings, so this says where they are. */
export function OpenSettingsButton() {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <Button label={t("audio.needed.openSettings")} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet
          title={t("audio.browser.title")}
          onClose={close}
          footer={<Button label={t("common.understood")} tone="soft" onPress={close} />}
        >
          {STEPS.map((step, index) => (
            <Text key={step}>
              {index + 1}. {t(`audio.browser.${step}`)}
            </Text>
          ))}
        </Sheet>
      )}
    </>
  );
}
