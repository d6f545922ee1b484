import { useState } from "react";
import { useTranslation } from "react-i18next";

import { LinkRow } from "@/components/settings/LinkRow";
import { ConfirmSheet, Icon, ListCard, Row, SectionTitle } from "@/components/ui";
import { selectIsOnline } from "@/state/device/slice";
import { useAppDispatch, useAppSelector } from "@/state/hooks";
import { selectIdentity } from "@/state/session/selectors";
import { signOut } from "@/state/session/thunks";

export function AccountCard() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const email = useAppSelector((state) => selectIdentity(state)?.email);
  const isOnline = useAppSelector(selectIsOnline);
  const [isAsking, setAsking] = useState(false);
  const leave = () => dispatch(signOut());
  return (
    <>
      <SectionTitle>{t("profile.account")}</SectionTitle>
      <ListCard>
        <Row title={t("signIn.email")} detail={email} />
        <Row
          title={t("profile.signOut.label")}
          trailing={<Icon name="right-from-bracket" size={16} />}
          onPress={isOnline ? leave : () => setAsking(true)}
        />
        <LinkRow to="DeleteAccount" title={t("profile.deletion.title")} color="wrong" />
      </ListCard>
      {isAsking && (
        <ConfirmSheet
          title={t("profile.signOut.offlineTitle")}
          message={t("profile.signOut.offlineMessage")}
          confirmLabel={t("profile.signOut.label")}
          onConfirm={leave}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
