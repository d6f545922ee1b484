import { useCallback, useId, useSyncExternalStore } from "react";

import type { Span } from "@/data/basics";
import { files } from "@/services/files";
import { player } from "@/services/player";
import { soundId, type PlayOutcome, type Sound } from "@/services/player/sound";
import { useServices } from "@/state/hooks";

import { usePresence } from "./usePresence";

type PlayOptions = {
  rate?: number;
  /** What the failure notice's button does, where playing the sound again is not enough. */
  onRetry?: () => void;
};

/** `play`, `stop` and `setRate` keep their identity, so effects can depend on them. */
export function usePlayer() {
  const { media } = useServices();
  const owner = useId();
  const isPresent = usePresence(useCallback(() => player.release(owner), [owner]));
  const state = useSyncExternalStore(player.state.subscribe, player.state.get);

  const play = useCallback(
    function playSound(sound: Sound, options: PlayOptions = {}): Promise<PlayOutcome> {
      if (!isPresent()) return Promise.resolve("stopped");
      return player.play({
        id: soundId(sound),
        owner,
        key: "key" in sound ? sound.key : undefined,
        span: sound.span,
        rate: options.rate ?? 1,
        load: async () => ("key" in sound ? media.source(sound.key) : files.uri(sound.path)),
        retry: options.onRetry ?? (() => void playSound(sound, options)),
      });
    },
    [isPresent, media, owner],
  );

  return {
    play,
    stop: player.stop,
    setRate: player.setRate,
    isSounding: state?.status === "playing",
    isPlaying: (sound: Sound) => state?.status === "playing" && state.request.id === soundId(sound),
    /** Set while the last sound has failed. */
    retry: state?.status === "failed" ? state.request.retry : null,
  };
}

/**
 * Follows a sound's position, in milliseconds into its file, and gives null while it is silent.
 * The component renders again only when what `select` gives changes.
 */
export function usePosition<T extends number | string | null>(
  sound: Sound,
  select: (ms: number) => T,
): T | null {
  const id = soundId(sound);
  return useSyncExternalStore(player.position.subscribe, () => {
    const ms = player.position.get();
    return ms !== null && player.state.get()?.request.id === id ? select(ms) : null;
  });
}

/** Which of a sound's words, or lines, is being said. It stays on one until the next begins. */
export function useSpokenIndex(sound: Sound, spans: Span[]): number | null {
  return usePosition(sound, (ms) => {
    const begun = spans.filter((span) => span.start_ms <= ms).length;
    return begun === 0 ? null : begun - 1;
  });
}
