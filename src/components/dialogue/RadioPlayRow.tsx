import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { IconBadge, Row } from "@/components/ui";

export function RadioPlayRow({ storyId }: { storyId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row
      title={t("course.radioPlay")}
      titleVariant="strong"
      detail={t("course.radioPlayDetail")}
      leading={<IconBadge icon="radio" tone="primary" />}
      onPress={() => navigation.navigate("RadioPlay", { storyId })}
    />
  );
}
