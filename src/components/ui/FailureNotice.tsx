import { useTranslation } from "react-i18next";

import type { FailureKind } from "@/data/failure";

import { Notice } from "./Notice";

export function FailureNotice({ failure }: { failure: FailureKind | null | undefined }) {
  const { t } = useTranslation();
  return failure ? <Notice kind="error" message={t(`common.failure.${failure}`)} /> : null;
}
