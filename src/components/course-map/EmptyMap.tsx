import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button, IconBadge, Loading, Message } from "@/components/ui";
import { selectCatalogStatus } from "@/state/course/selectors";
import { useAppDispatch, useAppSelector } from "@/state/hooks";
import { syncNow } from "@/state/sync/thunks";
import { space } from "@/theme";

const REASONS = {
  ready: { icon: "masks-theater", title: "course.empty.title", message: "course.empty.message" },
  offline: { icon: "wifi", title: "course.unavailable", message: "common.failure.offline" },
  failed: { icon: "cloud", title: "course.unavailable", message: "common.failure.refused" },
} as const;

export function EmptyMap() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectCatalogStatus);
  if (status === "loading") return <Loading heights={[110, 420, 100]} />;
  const { icon, title, message } = REASONS[status];
  return (
    <Message picture={<IconBadge icon={icon} size={96} />} title={t(title)} message={t(message)}>
      <Button label={t("common.retry")} onPress={() => dispatch(syncNow())} style={styles.retry} />
    </Message>
  );
}

const styles = StyleSheet.create({ retry: { minWidth: "60%", marginTop: space.sm } });
