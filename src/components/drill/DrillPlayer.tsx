import { useTranslation } from "react-i18next";

import { MicrophoneNeeded } from "@/components/audio/MicrophoneNeeded";
import { OpenSettingsButton } from "@/components/audio/OpenSettingsButton";
import { PlaybackNotice } from "@/components/audio/PlaybackNotice";
import { RecordButton } from "@/components/audio/RecordButton";
import { Button, Card, Screen, StepBar, Text, TopBar } from "@/components/ui";
import { COACH_NAMES } from "@/data/unit";
import { isOnDetour } from "@/rules/drill";

import { Coaching } from "./Coaching";
import { Comparison } from "./Comparison";
import { MarkedWords } from "./MarkedWords";
import { scoreOf } from "./session";
import { StepChips } from "./StepChips";
import { TakeResult } from "./TakeResult";
import { useDrill, type DrillRun } from "./useDrill";
import { WaysOn } from "./WaysOn";

export function DrillPlayer(run: DrillRun) {
  const { t } = useTranslation();
  const { unit, line, onCannotSpeak, onDone } = run;
  const controls = useDrill(run);
  const { session, step, coach, recorder } = controls;
  const { drill, take, isScoring } = session;
  const own = take && "path" in take ? { ...take, sound: { path: take.path } } : undefined;

  const done = drill.index + Number(drill.steps[drill.index]!.isPassed);
  const header = (
    <TopBar exit="close">
      <StepBar step={drill.index + 1} total={drill.steps.length} done={done} />
    </TopBar>
  );

  if (recorder.notice === "denied") {
    const ways = (
      <>
        <OpenSettingsButton />
        <Button label={t("drill.toExercises")} tone="soft" onPress={onDone} />
      </>
    );
    return (
      <Screen header={header} footer={ways}>
        <MicrophoneNeeded coach={unit.coach} />
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      footer={
        <>
          <RecordButton recorder={recorder} size="small" hint={t("drill.holdToRepeat")} />
          <WaysOn controls={controls} onCannotSpeak={onCannotSpeak} />
        </>
      }
    >
      <StepChips drill={drill} />
      <Card>
        <Text variant="eyebrow" color="accent" role="heading">
          {t(isOnDetour(drill) ? "drill.oneWord" : "drill.title")}
        </Text>
        <MarkedWords
          text={step.text}
          coach={coach}
          heard={scoreOf(session)?.words}
          onPress={controls.compareWord}
        />
        <TakeResult take={take} isScoring={isScoring} />
      </Card>
      <PlaybackNotice />
      <Coaching controls={controls} line={line} coach={unit.coach} />
      <Comparison
        coachName={COACH_NAMES[unit.coach]}
        coach={coach}
        own={own}
        isReplaced={isScoring}
      />
      {scoreOf(session) && (
        <Text variant="small" color="muted" centered>
          {t("drill.tapWord")}
        </Text>
      )}
    </Screen>
  );
}
