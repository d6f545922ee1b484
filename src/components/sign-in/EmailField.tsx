import type { Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { TextInputProps } from "react-native";

import { FormField } from "@/components/ui";

import type { Credentials } from "./useCredentialsForm";

export function EmailField(props: TextInputProps & { control: Control<Credentials> }) {
  const { t } = useTranslation();
  return (
    <FormField
      name="email"
      label={t("signIn.email")}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
