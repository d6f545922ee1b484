import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui";
import { useServices } from "@/state/hooks";

/** Shows only in an app that was built without a MediaStore. */
export function NoUploadsNotice() {
  const { t } = useTranslation();
  if (useServices().mediaStore) return null;
  return <Notice title={t("editor.media.unavailable")} message={t("editor.media.textOnly")} />;
}
