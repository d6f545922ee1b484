import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import type { AuthProblem } from "@/services/backend";
import { useAppDispatch } from "@/state/hooks";
import { resetPassword, signIn, signUp } from "@/state/session/thunks";

/** Firebase's own minimum. */
export const MIN_PASSWORD_LENGTH = 6;

export type Credentials = { email: string; password: string };

const REQUESTS = {
  SignUp: signUp,
  SignIn: signIn,
  ResetPassword: ({ email }: Credentials) => resetPassword(email),
};

const FIELD_AT_FAULT: Partial<Record<AuthProblem, keyof Credentials>> = {
  invalid_email: "email",
  email_in_use: "email",
  weak_password: "password",
};

/** A refusal is shown beside its field, or else as `problem`. What was typed stays. */
export function useCredentialsForm(purpose: keyof typeof REQUESTS) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const password = {
    SignUp: z.string().min(MIN_PASSWORD_LENGTH, t("signIn.problem.weak_password")),
    SignIn: z.string().min(1, t("signIn.passwordMissing")),
    ResetPassword: z.string(),
  }[purpose];
  const address = z.email({
    pattern: z.regexes.html5Email,
    error: t("signIn.problem.invalid_email"),
  });
  const { control, handleSubmit, setError, setFocus, getValues, formState } = useForm<Credentials>({
    defaultValues: { email: "", password: "" },
    resolver: zodResolver(z.object({ email: z.string().trim().pipe(address), password })),
  });

  const submit = handleSubmit(async (credentials) => {
    const problem = await dispatch(REQUESTS[purpose](credentials));
    if (!problem) return;
    setError(FIELD_AT_FAULT[problem] ?? "root", { message: t(`signIn.problem.${problem}`) });
  });

  return {
    control,
    submit,
    setFocus,
    isBusy: formState.isSubmitting,
    problem: formState.errors.root?.message,
    acceptedEmail: formState.isSubmitSuccessful ? getValues("email").trim() : null,
  };
}
