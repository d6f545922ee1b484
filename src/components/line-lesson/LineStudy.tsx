import { DrillPlayer } from "@/components/drill/DrillPlayer";
import { ExercisePlayer } from "@/components/exercises/ExercisePlayer";
import { RenderedAhead } from "@/components/ui";

import { LineLesson } from "./LineLesson";
import { MasteryMark } from "./MasteryMark";
import { SceneSoFar } from "./SceneSoFar";
import { useLineStudy, type Study } from "./useLineStudy";

export function LineStudy(props: Study) {
  const { unit, line, sitting, onSitting, onExit } = props;
  const { stage, onward, ...study } = useLineStudy(props);

  function putOffSpeaking() {
    onSitting({ canSpeak: false });
    study.toExercises();
  }

  switch (stage.name) {
    case "lesson":
    case "drill":
      return (
        <>
          {stage.name === "lesson" && (
            <LineLesson
              unit={unit}
              line={line}
              canListen={sitting.canListen}
              onPractice={study.toDrill}
              onExercises={study.skipsDrill ? study.toExercises : undefined}
            />
          )}
          <RenderedAhead key={study.drillStart} isOpen={stage.name === "drill"}>
            <DrillPlayer
              unit={unit}
              line={line}
              from={study.drillStart}
              onCannotSpeak={putOffSpeaking}
              onDone={study.toExercises}
            />
          </RenderedAhead>
        </>
      );
    case "exercises":
      return (
        <ExercisePlayer
          unit={unit}
          line={line}
          exercises={stage.exercises}
          onCannotListen={() => onSitting({ canListen: false })}
          onDone={study.toMark}
        />
      );
    case "mark":
      return (
        <MasteryMark
          unit={unit}
          line={line}
          onward={onward}
          onFinish={study.isUnfinished ? study.finishNow : undefined}
        />
      );
    case "scene":
      return <SceneSoFar unit={unit} line={line} onward={onward} onExit={onExit} />;
  }
}
