import { useNavigation } from "@react-navigation/native";
import { Fragment, useDeferredValue, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type ScrollView } from "react-native";

import { MicrophoneNeeded } from "@/components/audio/MicrophoneNeeded";
import { OpenSettingsButton } from "@/components/audio/OpenSettingsButton";
import { PlaybackNotice } from "@/components/audio/PlaybackNotice";
import { StageCaption } from "@/components/dialogue/StageCaption";
import { Button, Screen, StepBar, TopBar } from "@/components/ui";
import type { Unit } from "@/data/unit";
import { space, Theme } from "@/theme";

import { SaidLine } from "./SaidLine";
import { SaveButton } from "./SaveButton";
import { StageControls } from "./StageControls";
import { TurnCard } from "./TurnCard";
import { useRecital } from "./useRecital";

type Props = { unit: Unit; partId: string; onSaved: (performanceId: string) => void };

export function Stage({ unit, partId, onSaved }: Props) {
  const { lines, coach } = unit;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const recital = useRecital(unit, partId);
  const scroller = useRef<ScrollView>(null);
  const { index, isMyTurn } = recital;
  // Saving ends the recital, and the stage closes before its lines need drawing without takes.
  const turns = useDeferredValue(recital.turns);
  const header = (
    <TopBar exit="close">
      <StepBar step={Math.min(index + 1, lines.length)} done={index} total={lines.length} />
    </TopBar>
  );

  if (recital.recorder.notice === "denied") {
    const footer = (
      <>
        <OpenSettingsButton />
        <Button tone="soft" label={t("perform.backToEpisode")} onPress={navigation.goBack} />
      </>
    );
    return (
      <Screen header={header} footer={footer}>
        <MicrophoneNeeded coach={coach} />
      </Screen>
    );
  }

  const controls = (
    <>
      <PlaybackNotice />
      {recital.line ? (
        <StageControls recital={recital} />
      ) : (
        <SaveButton unit={unit} onSaved={onSaved} />
      )}
    </>
  );
  return (
    <Theme stage>
      <Screen header={header} footer={controls} scrollRef={scroller}>
        <View
          style={styles.script}
          onLayout={() => scroller.current?.scrollToEnd({ animated: false })}
        >
          {lines.slice(0, index + 1).map((line, at) => (
            <Fragment key={line.id}>
              <StageCaption line={line} />
              {at === index && isMyTurn ? (
                <TurnCard line={line} />
              ) : (
                <SaidLine
                  line={line}
                  isMine={line.character_id === partId}
                  takePath={turns[line.id]}
                  onRetake={recital.retake}
                />
              )}
            </Fragment>
          ))}
        </View>
      </Screen>
    </Theme>
  );
}

const styles = StyleSheet.create({ script: { gap: space.md } });
