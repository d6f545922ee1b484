// Expo's players drop the promise of `play()`, which browsers reject if a stop overtakes it.
addEventListener("unhandledrejection", (event) => {
  const { reason } = event;
  const isAbort = reason instanceof DOMException && reason.name === "AbortError";
  if (isAbort && reason.message.includes("play()")) event.preventDefault();
});

/** After a reload, browsers refuse all sound until the first tap or key. */
export const mayPlay = (): boolean =>
  !document.hidden && (navigator.userActivation?.hasBeenActive ?? true);
