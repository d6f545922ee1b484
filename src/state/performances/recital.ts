import type { Samples } from "@/audio/samples";
import { encodeWav } from "@/audio/wav";
import { accountTask, accountThunk } from "@/state/thunk";

import { selectRecital } from "./selectors";
import { recitalChanged, recitalEnded } from "./slice";

/** Forgets a unit's Perform in progress, with its turns. */
export const discardRecital = (unitId: string) =>
  accountTask(async ({ dispatch, local }) => {
    dispatch(recitalEnded(unitId));
    await local.tables.remove("recitals", unitId);
    await local.files.remove(local.recitalFolder(unitId));
  });

type Turn = { unitId: string; characterId: string; lineId: string; samples: Samples };

/**
 * Saves one turn, or its retake, and gives its path. A turn for another character starts the
 * Perform afresh. Rejects with a `Failure`, and then the turns before it are untouched.
 */
export const keepTurn = ({ unitId, characterId, lineId, samples }: Turn) =>
  accountThunk(async ({ dispatch, getState, local, services }) => {
    const begun = () => selectRecital(getState(), unitId);
    if (begun()?.character_id !== characterId) await dispatch(discardRecital(unitId));
    const path = `${local.recitalFolder(unitId)}/${services.newId()}.wav`;
    await local.files.write(path, encodeWav(samples));
    const { id = services.newId(), turns = {} } = begun() ?? {};
    const recital = { id, character_id: characterId, turns: { ...turns, [lineId]: path } };
    await local.tables.set("recitals", { [unitId]: recital });
    dispatch(recitalChanged({ unitId, recital }));
    if (turns[lineId]) await local.files.remove(turns[lineId]);
    return path;
  });
