import { useEffect, useState } from "react";

import type { MediaKey } from "@/data/basics";
import { selectIsOnline } from "@/state/device/slice";
import { useAppSelector, useServices } from "@/state/hooks";

import { bundledMedia } from "../../content/built/bundled";

/** A picture's source: at once if it ships in the app, else null until it has been fetched. */
export function useMediaSource(key: MediaKey | null): number | string | null {
  const { media } = useServices();
  const isOnline = useAppSelector(selectIsOnline);
  const [fetched, setFetched] = useState<{ key: MediaKey; uri: string }>();
  const bundled = key ? bundledMedia[key] : undefined;

  useEffect(() => {
    if (!key || bundled) return;
    let isCurrent = true;
    media.source(key).then(
      (uri) => isCurrent && setFetched({ key, uri }),
      // The caller's placeholder stays, and this runs again when the connection returns.
      () => undefined,
    );
    return () => {
      isCurrent = false;
    };
  }, [key, bundled, media, isOnline]);

  return bundled ?? (fetched?.key === key ? fetched.uri : null);
}
