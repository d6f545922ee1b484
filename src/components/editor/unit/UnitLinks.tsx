import { useTranslation } from "react-i18next";

import { Chevron, IconBadge, ListCard, Row, type IconName } from "@/components/ui";
import type { Draft } from "@/data/unit";
import { useServices } from "@/state/hooks";

import { useCast } from "../cast/useCast";
import { useCanEdit } from "../form/CanEdit";
import { useEditorNavigation } from "../routes";

export function UnitLinks({ draft }: { draft: Draft }) {
  const { t } = useTranslation();
  const navigation = useEditorNavigation();
  const { mediaStore } = useServices();
  const canRecord = useCanEdit() && !!mediaStore && draft.lines.length > 0;
  const names = useCast(draft).flatMap(({ name }) => name || []);

  const link = (screen: "EditorBooth" | "EditorCast" | "EditorDetails", icon: IconName) => ({
    leading: <IconBadge icon={icon} size={40} />,
    trailing: <Chevron />,
    onPress: () => navigation.navigate(screen, { unitId: draft.id }),
  });

  return (
    <ListCard>
      {canRecord && (
        <Row
          title={t("editor.booth.title")}
          detail={t("editor.booth.summary")}
          {...link("EditorBooth", "microphone")}
        />
      )}
      <Row
        title={t("editor.cast.title")}
        detail={names.join(", ") || t("editor.cast.none")}
        {...link("EditorCast", "user-group")}
      />
      <Row
        title={t("editor.details.title")}
        detail={t("editor.details.summary")}
        {...link("EditorDetails", "sliders")}
      />
    </ListCard>
  );
}
