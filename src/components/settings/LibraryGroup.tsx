import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, Chevron, Row, Sheet, Text } from "@/components/ui";

type Props = { licence: string; terms: string; holders: { copyright: string; names: string[] }[] };

/** The libraries under one licence. Its sheet has their copyright notices and its terms. */
export function LibraryGroup({ licence, terms, holders }: Props) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);
  const count = holders.flatMap(({ names }) => names).length;
  return (
    <>
      <Row
        title={licence}
        titleVariant="strong"
        detail={t("settings.licences.count", { count })}
        trailing={<Chevron />}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={licence}
          onClose={close}
          footer={<Button tone="soft" label={t("common.close")} onPress={close} />}
        >
          {holders.map(({ copyright, names }) => (
            <View key={copyright}>
              <Text variant="label" english>
                {names.join(", ")}
              </Text>
              <Text variant="small" color="muted" english>
                {copyright}
              </Text>
            </View>
          ))}
          <Text variant="small" english>
            {terms}
          </Text>
        </Sheet>
      )}
    </>
  );
}
