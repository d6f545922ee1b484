import prettyBytes from "pretty-bytes";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, ConfirmSheet, FailureNotice, Screen, StatTiles, TopBar } from "@/components/ui";

import { HeldUnits } from "./HeldUnits";
import { useSpace } from "./useSpace";

const sizeOf = (bytes: number | undefined) => (bytes === undefined ? "…" : prettyBytes(bytes));

export function DownloadsScreen() {
  const { t } = useTranslation();
  const { space, failure, isFreeing, free } = useSpace();
  const [isAsking, setAsking] = useState(false);

  function confirm() {
    setAsking(false);
    void free();
  }

  return (
    <Screen
      header={<TopBar exit="back" title={t("downloads.title")} />}
      footer={
        <Button
          tone="soft"
          icon="broom"
          label={t("downloads.space.free")}
          disabled={!space?.downloads && !failure}
          busy={isFreeing}
          onPress={() => setAsking(true)}
        />
      }
    >
      <FailureNotice failure={failure} />
      <StatTiles
        stats={[
          { value: sizeOf(space?.downloads), label: t("downloads.space.downloads") },
          { value: sizeOf(space?.recordings), label: t("downloads.space.recordings") },
        ]}
      />
      <HeldUnits onRemove={free} />
      {isAsking && (
        <ConfirmSheet
          title={t("downloads.space.confirmTitle", { size: sizeOf(space?.downloads) })}
          message={t("downloads.space.confirmMessage")}
          confirmLabel={t("downloads.space.confirm")}
          onConfirm={confirm}
          onClose={() => setAsking(false)}
        />
      )}
    </Screen>
  );
}
