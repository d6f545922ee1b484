import { useTranslation } from "react-i18next";

import { Button, Notice, Text } from "@/components/ui";
import { useEpisodeNumber } from "@/hooks/useCourse";
import { useCourseNavigation } from "@/hooks/useCourseNavigation";
import { selectUnitToContinue } from "@/state/course/resume";
import { useAppSelector } from "@/state/hooks";

import { Benefits } from "./Benefits";
import { PaywallFrame } from "./PaywallFrame";

/** Paying skips no episode, so this says which performance comes first. */
export function CourseOpen() {
  const { t } = useTranslation();
  const { moveOnTo } = useCourseNavigation();
  const next = useAppSelector(selectUnitToContinue);
  const number = useEpisodeNumber(next?.id ?? "");
  const label = next ? t("perform.saved.goTo", { number }) : t("perform.saved.backToCourse");
  return (
    <PaywallFrame footer={<Button label={label} onPress={() => moveOnTo(next?.id)} />}>
      <Text variant="display" role="heading">
        {t("paywall.open.title")}
      </Text>
      <Notice kind="success" message={t("paywall.outcome.active")} />
      {next && (
        <Text color="muted" english="quoted">
          {t("paywall.open.first", { number, title: next.title_en })}
        </Text>
      )}
      <Benefits />
    </PaywallFrame>
  );
}
