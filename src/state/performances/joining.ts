import { joinTurns } from "@/audio/conversation";
import { decodeWav } from "@/audio/wav";
import type { Recital } from "@/data/local";
import type { Unit } from "@/data/unit";
import { accountThunk } from "@/state/thunk";

/** Joins the learner's turns and the other parts into one conversation. Rejects with a `Failure`. */
export const joinRecital = (unit: Unit, { character_id, turns }: Recital) =>
  accountThunk(async ({ services: { files, media } }) => {
    const wavs = await Promise.all(
      unit.lines.map((line) => {
        const path = line.character_id === character_id && turns[line.id];
        return path ? files.readBytes(path) : media.bytes(line.character_audio_url);
      }),
    );
    const { samples, times } = joinTurns(wavs.map((wav) => ({ samples: decodeWav(wav) })));
    const lineTimes = unit.lines.map((line, index) => ({ ...times[index]!, line_id: line.id }));
    return { unit, characterId: character_id, samples, lineTimes };
  });
