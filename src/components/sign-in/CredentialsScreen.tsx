import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/routes";
import { castMember } from "@/components/art/person";
import { Button, Card, FormField, Notice, Screen, TopBar } from "@/components/ui";

import { EmailField } from "./EmailField";
import { Greeting } from "./Greeting";
import { MIN_PASSWORD_LENGTH, useCredentialsForm } from "./useCredentialsForm";

export function CredentialsScreen({ route, navigation }: ScreenProps<"SignUp" | "SignIn">) {
  const { t } = useTranslation();
  const { control, submit, setFocus, isBusy, problem } = useCredentialsForm(route.name);
  const isNew = route.name === "SignUp";
  return (
    <Screen
      header={<TopBar exit="back" onExit={() => navigation.popTo("Welcome")} />}
      footer={
        <>
          {problem && <Notice kind="error" message={problem} />}
          <Button label={t(`signIn.${route.name}.submit`)} busy={isBusy} onPress={submit} />
        </>
      }
    >
      <Greeting
        person={castMember(isNew ? "ana" : "ben")}
        title={t(`signIn.${route.name}.title`)}
        intro={t(`signIn.${route.name}.intro`)}
      />
      <Card>
        <EmailField
          control={control}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus("password")}
        />
        <FormField
          control={control}
          name="password"
          label={t("signIn.password")}
          hint={isNew ? t("signIn.passwordHint", { length: MIN_PASSWORD_LENGTH }) : undefined}
          secureTextEntry
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete={isNew ? "new-password" : "current-password"}
          enterKeyHint="done"
          onSubmitEditing={() => submit()}
        />
      </Card>
      <Button
        tone="link"
        label={t(isNew ? "signIn.privacy" : "signIn.reset.open")}
        onPress={() => navigation.navigate(isNew ? "Privacy" : "ResetPassword")}
      />
    </Screen>
  );
}
