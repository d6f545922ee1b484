import { useNavigation } from "@react-navigation/native";
import { Fragment, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type ScrollView } from "react-native";

import { MicrophoneNeeded } from "@/components/audio/MicrophoneNeeded";
import { OpenSettingsButton } from "@/components/audio/OpenSettingsButton";
import { StageCaption } from "@/components/dialogue/StageCaption";
import { Button, Screen, StepBar, TopBar } from "@/components/ui";
import { space, Theme } from "@/theme";

import { SaidLine } from "./SaidLine";
import { StageControls } from "./StageControls";
import { TurnCard } from "./TurnCard";
import { useRecital, type Props } from "./useRecital";

export function Stage(props: Props) {
  const { lines, coach } = props.unit;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const recital = useRecital(props);
  const scroller = useRef<ScrollView>(null);
  const { index, isMyTurn, turns } = recital;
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

  return (
    <Theme stage>
      <Screen header={header} footer={<StageControls recital={recital} />} scrollRef={scroller}>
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
                  isMine={line.character_id === props.partId}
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
