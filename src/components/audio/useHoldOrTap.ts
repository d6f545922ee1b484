import { useMemo, useState } from "react";
import { Gesture } from "react-native-gesture-handler";

import type { Recorder } from "@/hooks/useRecorder";

/** A thumb drifts while its owner speaks, and that must not end the take. */
const ANY_DISTANCE = 10_000;
/** Browsers follow the end of a hold with a click, which must not start another take. */
const TRAILING_CLICK_MS = 300;

function createHold(onDown: () => void, onUp: () => void) {
  const touches = { recent: 0 };
  const gesture = Gesture.LongPress()
    .minDuration(0)
    .maxDistance(ANY_DISTANCE)
    .shouldCancelWhenOutside(false)
    .runOnJS(true)
    .onBegin(() => {
      touches.recent++;
      onDown();
    })
    .onFinalize(() => {
      setTimeout(() => touches.recent--, TRAILING_CLICK_MS);
      onUp();
    });
  return { gesture, isRecent: () => touches.recent > 0 };
}

/** A finger holds to record. A keyboard or a screen reader taps to start and taps to stop. */
export function useHoldOrTap({ phase, start, stop }: Recorder) {
  const [wasTapped, setTapped] = useState(false);
  const hold = useMemo(
    () =>
      createHold(() => {
        void start();
        setTapped(false);
      }, stop),
    [start, stop],
  );

  function onTap() {
    if (hold.isRecent()) return;
    setTapped(true);
    if (phase === "idle") void start();
    else stop();
  }

  return { gesture: hold.gesture, onTap, wasTapped };
}
