import { useTranslation } from "react-i18next";

import { Button, IconBadge, Loading, Message, Screen, TopBar } from "@/components/ui";
import type { FailureKind } from "@/data/failure";

type Props = { failure: FailureKind | null; onRetry: () => void };

/** The editor before it can show anything: loading, or else why that failed. */
export function NotLoaded({ failure, onRetry }: Props) {
  const { t } = useTranslation();
  return (
    <Screen
      inTabs
      header={<TopBar title={t("common.tabs.editor")} />}
      footer={failure && <Button label={t("common.retry")} onPress={onRetry} />}
    >
      {failure ? (
        <Message
          picture={<IconBadge icon={failure === "offline" ? "wifi" : "cloud"} size={96} />}
          title={t("editor.notLoaded")}
          message={t(`common.failure.${failure}`)}
        />
      ) : (
        <Loading heights={[52, 240, 240]} />
      )}
    </Screen>
  );
}
