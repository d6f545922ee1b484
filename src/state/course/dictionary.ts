import { dictionarySchema, type DictionaryEntry } from "@/data/catalog";
import type { Line } from "@/data/line";
import { textHash } from "@/rules/textHash";
import { wordKey } from "@/rules/writtenWords";
import { saveOrWarn } from "@/state/device/thunks";
import { accountThunk } from "@/state/thunk";
import { courseFiles } from "@/storage/deviceStorage";

import { selectUnitAccess, selectUnitSummaries } from "./selectors";
import { loadUnit } from "./thunks";

/** Every word of the course. It is fetched again only after something has been published. */
const loadDictionary = () =>
  accountThunk(async ({ dispatch, getState, remote, services }): Promise<DictionaryEntry[]> => {
    const file = courseFiles(services.files).dictionary;
    const revisions = selectUnitSummaries(getState()).map(({ id, revision }) => [id, revision]);
    const edition = textHash(revisions.join());
    const saved = await file.read();
    if (saved?.edition === edition) return saved.entries;
    try {
      const fetched = await remote.read("catalog/dictionary", dictionarySchema);
      if (fetched) await dispatch(saveOrWarn(file.write({ ...fetched, edition })));
      return fetched?.entries ?? [];
    } catch (error) {
      if (saved) return saved.entries;
      throw error;
    }
  });

/** `example` is null where the learner cannot open the line's unit, or it cannot be fetched. */
export type Sense = DictionaryEntry & { example: Line | null };

/** Each gloss that the course gives a word. Rejects with a `Failure`. */
export const lookUpWord = (text: string) =>
  accountThunk(async ({ dispatch, getState }): Promise<Sense[]> => {
    async function withExample(entry: DictionaryEntry): Promise<Sense> {
      const isOpen = selectUnitAccess(getState(), entry.unit_id)?.kind === "open";
      const unit = isOpen ? await dispatch(loadUnit(entry.unit_id)).catch(() => null) : null;
      return { ...entry, example: unit?.lines.find(({ id }) => id === entry.line_id) ?? null };
    }
    const wanted = wordKey(text);
    const entries = await dispatch(loadDictionary());
    return Promise.all(entries.filter((entry) => wordKey(entry.text) === wanted).map(withExample));
  });
