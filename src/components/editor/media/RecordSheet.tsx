import { useTranslation } from "react-i18next";

import { Button, Sheet, Text } from "@/components/ui";
import type { Target } from "@/state/editor/uploads";

import { TakeControls, TakeReview } from "./TakeParts";
import { useTake } from "./useTake";

type Props = { title: string; target: Target; script?: string; onClose: () => void };

export function RecordSheet({ title, target, script, onClose }: Props) {
  const { t } = useTranslation();
  const session = useTake(target, onClose);
  const cancel = { label: t("common.cancel"), onPress: onClose };
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<TakeControls session={session} leave={cancel} />}
    >
      {!!script && (
        <Text variant="title" color="accent" english>
          {script}
        </Text>
      )}
      <TakeReview session={session} />
      {session.take && <Button tone="link" {...cancel} />}
    </Sheet>
  );
}
