import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { RecordButton } from "@/components/audio/RecordButton";
import { Button, FailureNotice, IconBadge, Text } from "@/components/ui";
import { useCharacter } from "@/hooks/useCharacter";
import { space } from "@/theme";

import type { RecitalControls } from "./useRecital";

type Props = { recital: RecitalControls };

export function StageControls({ recital }: Props) {
  const { t } = useTranslation();
  const { failure, isRetaking, isBusy, resume } = recital;
  return (
    <>
      <FailureNotice failure={failure} />
      {isRetaking && (
        <Button tone="link" label={t("perform.keepTake")} disabled={isBusy} onPress={resume} />
      )}
      <MainAction recital={recital} />
    </>
  );
}

function MainAction({ recital }: Props) {
  const { t } = useTranslation();
  const { line, isMyTurn, isInterrupted, recorder, resume } = recital;
  const { name } = useCharacter(line?.character_id ?? "");
  if (isMyTurn) return <RecordButton recorder={recorder} hint={t("perform.holdToSpeak")} />;
  if (isInterrupted) return <Button icon="play" label={t("perform.resume")} onPress={resume} />;
  return (
    <View style={styles.listening}>
      <IconBadge icon="ear-listen" size={104} />
      <Text variant="small">{t("perform.speaking", { name })}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ listening: { alignItems: "center", gap: space.md } });
