import { useTranslation } from "react-i18next";

import { Button, Card, FormField, Notice, Screen, Text, TopBar } from "@/components/ui";
import { selectIsOnline } from "@/state/device/slice";
import { useAppSelector } from "@/state/hooks";
import { selectIsEditor, selectIsEntitled } from "@/state/session/selectors";

import { CONFIRMATION_WORD, useDeletionForm } from "./useDeletionForm";

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const { control, submit, isConfirmed, needsPassword, isBusy, problem } = useDeletionForm();
  const typing = { control, autoCorrect: false, onSubmitEditing: () => isBusy || submit() };
  return (
    <Screen
      header={<TopBar exit="back" title={t("profile.deletion.title")} />}
      footer={
        <>
          {isOnline && problem && <Notice kind="error" message={problem} />}
          <Button
            tone="wrong"
            label={t("profile.deletion.submit")}
            disabled={!isConfirmed || !isOnline}
            busy={isBusy}
            onPress={submit}
          />
        </>
      }
    >
      {!isOnline && <Notice kind="waiting" icon="wifi" message={t("profile.deletion.offline")} />}
      <Consequences />
      <Card>
        <FormField
          {...typing}
          name="word"
          label={t("profile.deletion.word", { word: CONFIRMATION_WORD })}
          autoCapitalize="characters"
          autoComplete="off"
        />
        {needsPassword && (
          <FormField
            {...typing}
            name="password"
            label={t("signIn.password")}
            hint={t("profile.deletion.passwordHint")}
            secureTextEntry
            autoFocus
            autoCapitalize="none"
            autoComplete="current-password"
          />
        )}
      </Card>
    </Screen>
  );
}

function Consequences() {
  const { t } = useTranslation();
  const isEntitled = useAppSelector(selectIsEntitled);
  const isEditor = useAppSelector(selectIsEditor);
  return (
    <Card>
      <Text variant="heading" color="wrong">
        {t("profile.deletion.warning")}
      </Text>
      <Text>{t("profile.deletion.what")}</Text>
      <Text color="muted">{t("profile.deletion.when")}</Text>
      {isEntitled && <Text color="muted">{t("profile.deletion.purchase")}</Text>}
      {isEditor && <Text color="muted">{t("profile.deletion.material")}</Text>}
    </Card>
  );
}
