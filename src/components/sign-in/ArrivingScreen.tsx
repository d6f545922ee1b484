import { useTranslation } from "react-i18next";

import { Button, IconBadge, Loading, Message, Screen, TopBar } from "@/components/ui";
import { useAppDispatch, useAppSelector } from "@/state/hooks";
import { selectAccountFailure } from "@/state/session/selectors";
import { signOut } from "@/state/session/thunks";
import { syncNow } from "@/state/sync/thunks";

/** Shows while a device fetches an account that it has never held. */
export function ArrivingScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const failure = useAppSelector(selectAccountFailure);
  return (
    <Screen
      header={<TopBar title={t("common.appName")} />}
      footer={
        failure && (
          <>
            <Button label={t("common.retry")} onPress={() => dispatch(syncNow())} />
            <Button
              tone="link"
              label={t("signIn.arriving.signOut")}
              onPress={() => dispatch(signOut())}
            />
          </>
        )
      }
    >
      {failure ? (
        <Message
          picture={<IconBadge icon="cloud" size={96} />}
          title={t("signIn.arriving.failed")}
          message={t(`common.failure.${failure}`)}
        />
      ) : (
        <Loading />
      )}
    </Screen>
  );
}
