import { useNavigation } from "@react-navigation/native";

import type { PlainRoute } from "@/app/routes";
import { Chevron, IconBadge, Row, type IconName } from "@/components/ui";
import type { ColorName } from "@/theme";

type Props = { to: PlainRoute; title: string; detail?: string; icon?: IconName; color?: ColorName };

/** A row that opens another screen. */
export function LinkRow({ to, title, detail, icon, color }: Props) {
  const navigation = useNavigation();
  return (
    <Row
      title={title}
      titleColor={color}
      detail={detail}
      leading={icon && <IconBadge icon={icon} size={36} />}
      trailing={<Chevron color={color} />}
      onPress={() => navigation.navigate(to)}
    />
  );
}
