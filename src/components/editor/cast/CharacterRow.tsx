import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Avatar } from "@/components/art/Avatar";
import { Row } from "@/components/ui";
import type { Character } from "@/data/catalog";

type Props = { character: Character; trailing: ReactNode; onPress: () => void };

export function CharacterRow({ character, ...row }: Props) {
  const { t } = useTranslation();
  return (
    <Row
      title={character.name || t("editor.cast.unnamed")}
      detail={character.role_es}
      leading={<Avatar person={character} size={48} />}
      {...row}
    />
  );
}
