import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/routes";
import { castMember } from "@/components/art/person";
import { Button, Card, Notice, Screen, TopBar } from "@/components/ui";

import { EmailField } from "./EmailField";
import { Greeting } from "./Greeting";
import { useCredentialsForm } from "./useCredentialsForm";

export function ResetPasswordScreen({ navigation }: ScreenProps<"ResetPassword">) {
  const { t } = useTranslation();
  const { control, submit, isBusy, problem, acceptedEmail } = useCredentialsForm("ResetPassword");
  return (
    <Screen
      header={<TopBar exit="back" onExit={() => navigation.popTo("SignIn")} />}
      footer={
        <>
          {problem && <Notice kind="error" message={problem} />}
          <Button label={t("signIn.reset.submit")} busy={isBusy} onPress={submit} />
        </>
      }
    >
      <Greeting
        person={castMember("daniel")}
        title={t("signIn.reset.title")}
        intro={t("signIn.reset.intro")}
      />
      <Card>
        <EmailField control={control} enterKeyHint="send" onSubmitEditing={() => submit()} />
      </Card>
      {acceptedEmail && (
        <Notice
          kind="success"
          title={t("signIn.reset.sentTitle")}
          message={t("signIn.reset.sent", { email: acceptedEmail })}
        />
      )}
    </Screen>
  );
}
