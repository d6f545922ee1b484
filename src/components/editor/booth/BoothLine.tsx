import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Avatar } from "@/components/art/Avatar";
import type { Person } from "@/components/art/person";
import { PlaybackNotice } from "@/components/audio/PlaybackNotice";
import { PlayButton } from "@/components/audio/PlayButton";
import { Button, Card, Screen, StepBar, Text, TopBar } from "@/components/ui";
import type { DraftLine } from "@/data/line";
import type { Voice } from "@/rules/editing/derived";
import { space } from "@/theme";

import { TakeControls, TakeReview } from "../media/TakeParts";
import { useTake } from "../media/useTake";

type Props = {
  line: DraftLine;
  reader: { name: string; person: Person; voice: Voice };
  steps: { step: number; total: number };
  onNext: () => void;
  onExit: () => void;
};

export function BoothLine({ line, reader: { name, person, voice }, steps, onNext, onExit }: Props) {
  const { t } = useTranslation();
  const session = useTake(
    { unitId: line.unit_id, slot: { use: voice, holder_id: line.id } },
    onNext,
  );
  const key = line[`${voice}_audio_url`];
  const mood = voice === "character" ? line.mood : null;
  const acting = [mood && t(`editor.mood.${mood}`), line.caption_es].filter(Boolean).join(" · ");
  const skip = { label: t("editor.booth.skip"), onPress: onNext };
  return (
    <Screen
      inTabs
      header={
        <TopBar exit="close" onExit={onExit}>
          <StepBar {...steps} />
        </TopBar>
      }
      footer={<TakeControls session={session} leave={skip} />}
    >
      <Card>
        <View style={styles.reader}>
          <Avatar person={person} mood={mood} size={48} />
          <View style={styles.texts}>
            <Text variant="strong">{name}</Text>
            <Text variant="small" color="muted">
              {(voice === "character" && acting) || t(`editor.booth.direction.${voice}`)}
            </Text>
          </View>
          {key !== null && <PlayButton sound={{ key }} label={t("editor.booth.current")} />}
        </View>
        <Text variant="display" role="heading" english>
          {line.text_en}
        </Text>
        <Text color="muted" lang="es">
          {line.text_es}
        </Text>
      </Card>
      <TakeReview session={session} />
      <PlaybackNotice />
      {session.take && <Button tone="link" {...skip} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  reader: { flexDirection: "row", alignItems: "center", gap: space.md },
  texts: { flex: 1 },
});
