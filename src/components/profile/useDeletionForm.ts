import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useAppDispatch } from "@/state/hooks";
import { deleteAccount } from "@/state/session/deletion";

/** The same in both languages. */
export const CONFIRMATION_WORD = "ELIMINAR";

/** Asks for the password only if the server wants a fresh sign-in. */
export function useDeletionForm() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [needsPassword, setNeedsPassword] = useState(false);
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { word: "", password: "" },
  });
  const word = useWatch({ control, name: "word" });
  const isConfirmed = word.trim().toUpperCase() === CONFIRMATION_WORD;

  const submit = handleSubmit(async ({ password }) => {
    if (!isConfirmed) {
      return setError("word", { message: t("profile.deletion.wrongWord") });
    }
    if (needsPassword && !password) {
      return setError("password", { message: t("signIn.passwordMissing") });
    }
    const outcome = await dispatch(deleteAccount(needsPassword ? password : undefined));
    if (outcome === "needs_password") setNeedsPassword(true);
    else if (outcome === "wrong_credentials") {
      setError("password", { message: t("profile.deletion.wrongPassword") });
    } else if (outcome !== "deleted") setError("root", { message: t(`signIn.problem.${outcome}`) });
  });

  return {
    control,
    submit,
    isConfirmed,
    needsPassword,
    isBusy: formState.isSubmitting,
    problem: formState.errors.root?.message,
  };
}
