import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, IconButton, Notice, ProgressBar, Sheet, Text } from "@/components/ui";

import { useDownload } from "./useDownload";

/** Its icon shows how the download stands, and its sheet gives the size before any data is spent. */
export function DownloadButton({ unitIds }: { unitIds: string[] }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const download = useDownload(unitIds);
  if (!download) return null;
  const { status, icon, title, detail, percent, advance, undo } = download;
  const close = () => setOpen(false);
  return (
    <>
      <IconButton
        icon={icon}
        tone={status === "none" ? "plain" : "link"}
        label={title}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={title}
          onClose={close}
          footer={
            <>
              {advance && <Button {...advance} />}
              {undo && <Button tone="soft" {...undo} />}
              <Button tone="link" label={t("common.close")} onPress={close} />
            </>
          }
        >
          {status === "failed" ? (
            <Notice kind="error" message={detail} />
          ) : (
            <Text color="muted">{detail}</Text>
          )}
          {percent !== null && <ProgressBar label={title} percent={percent} />}
        </Sheet>
      )}
    </>
  );
}
