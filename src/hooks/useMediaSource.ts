import type { MediaKey } from "@/data/basics";
import { selectIsOnline } from "@/state/device/slice";
import { useAppSelector, useServices } from "@/state/hooks";

import { useLoaded } from "./useLoaded";

/** An address for a picture or a video. It is asked for again when the connection returns. */
export function useMediaSource(key: MediaKey) {
  const { media } = useServices();
  return useLoaded(() => media.source(key), key, useAppSelector(selectIsOnline));
}
