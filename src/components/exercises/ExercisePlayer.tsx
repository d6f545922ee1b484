import { useTranslation } from "react-i18next";

import { PlaybackNotice } from "@/components/audio/PlaybackNotice";
import { Button, Screen, StepBar, TopBar } from "@/components/ui";
import { hasEnglishChoices, needsListening } from "@/rules/exerciseQueue";

import { Choices } from "./Choices";
import { ExerciseAudio } from "./ExerciseAudio";
import { Prompt } from "./Prompt";
import { TypedAnswer } from "./TypedAnswer";
import { useExercises, type ExerciseRun } from "./useExercises";
import { VerdictPanel } from "./VerdictPanel";

export function ExercisePlayer(run: ExerciseRun) {
  const { t } = useTranslation();
  const { exercise, showing, given, verdict, ...player } = useExercises(run);
  const answer = { given, verdict, onChange: player.setGiven };

  return (
    <Screen
      key={showing}
      header={
        <TopBar exit="close">
          <StepBar {...player.progress} />
        </TopBar>
      }
      footer={
        <Button label={t("exercises.check")} disabled={!player.canCheck} onPress={player.check} />
      }
      panel={
        verdict && (
          <VerdictPanel
            exercise={exercise}
            verdict={verdict}
            isLast={player.isLast}
            onNext={player.next}
          />
        )
      }
    >
      <Prompt {...exercise} />
      {(needsListening(exercise) || exercise.audio_url !== null) && (
        <ExerciseAudio exercise={exercise} line={run.line} />
      )}
      <PlaybackNotice />
      {exercise.choices ? (
        <Choices
          choices={exercise.choices}
          answer={exercise.answer}
          english={hasEnglishChoices(exercise)}
          {...answer}
        />
      ) : (
        <TypedAnswer onSubmit={verdict ? player.next : player.check} {...answer} />
      )}
      {needsListening(exercise) && !verdict?.correct && (
        <Button label={t("exercises.cannotListen")} tone="link" onPress={player.putOffListening} />
      )}
    </Screen>
  );
}
