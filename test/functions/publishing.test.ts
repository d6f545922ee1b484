import assert from "node:assert/strict";
import { after, before, describe, test } from "node:test";

import { catalogSchema, dictionarySchema } from "@/data/catalog";
import { unitSchema } from "@/data/unit";

import { aCharacter, aLine, aStory } from "../support/drafts";
import { admin, newClient, signedOutClient } from "../support/emulators";
import {
  failsWith,
  newEditor,
  newId,
  publish,
  read,
  removeTestMaterial,
  save,
  saveDraft,
} from "./support";

describe("publishing", () => {
  let editor, learner;
  before(async () => ([editor, learner] = await Promise.all([newEditor(), newClient()])));
  after(removeTestMaterial);

  const catalog = async () => catalogSchema.parse(await read(learner, "catalog/course"));
  const listed = async (kind, id) => (await catalog())[kind].find((record) => record.id === id);
  const unitsDefining = async (word) =>
    dictionarySchema
      .parse(await read(learner, "catalog/dictionary"))
      .entries.flatMap((entry) => (entry.text === word ? entry.unit_id : []));

  function saveWithLine(text, lineChanges, changes = {}) {
    const id = newId();
    const lines = [
      aLine(`${id}-1`, `${id}-ana`, text, lineChanges),
      aLine(`${id}-2`, `${id}-ben`, "Hi."),
    ];
    return saveDraft(editor, { id, lines, ...changes });
  }

  test("only its owner publishes or withdraws a unit", async () => {
    const request = { unit_id: (await saveDraft(editor)).id };
    const colleague = await newEditor();
    for (const name of ["publishUnit", "unpublishUnit"]) {
      await failsWith("unauthenticated", signedOutClient().call(name, request));
      await failsWith("permission-denied", learner.call(name, request));
      await failsWith("permission-denied", colleague.call(name, request));
      await failsWith("not-found", editor.call(name, { unit_id: newId() }));
      await failsWith("invalid-argument", editor.call(name, { unit_id: "a/b/c" }));
    }
    assert.equal(await read(learner, `units/${request.unit_id}`), undefined);
  });

  test("a refusal names the line and all that it lacks, and shows learners nothing", async () => {
    const { id } = await saveWithLine("Hello.", { coach_audio_url: null, text_es: "" });
    assert.deepEqual((await editor.call("publishUnit", { unit_id: id })).problems, [
      { code: "no_translation", line_id: `${id}-1` },
      { code: "no_coach_audio", line_id: `${id}-1` },
    ]);
    assert.equal(await read(learner, `units/${id}`), undefined);
    assert.equal(JSON.stringify((await read(learner, "catalog/course")) ?? {}).includes(id), false);
  });

  test("a malformed draft is refused for good, not as a passing failure", async () => {
    const { id } = await saveWithLine("Hello.", { words: "none" });
    await failsWith("failed-precondition", editor.call("publishUnit", { unit_id: id }));
  });

  test("learners keep the published version until the next one passes", async () => {
    const draft = await publish(editor, await saveDraft(editor));
    const revisions = async () => [
      unitSchema.parse(await read(learner, `units/${draft.id}`)).revision,
      (await listed("units", draft.id)).revision,
    ];
    await save(editor, "drafts", { ...draft, revision: 2, lines: [] });
    assert.deepEqual(await editor.call("publishUnit", { unit_id: draft.id }), {
      problems: [{ code: "no_lines" }],
    });
    assert.deepEqual(await revisions(), [1, 1]);
    await save(editor, "drafts", { ...draft, revision: 3 });
    await publish(editor, draft);
    assert.deepEqual(await revisions(), [3, 3]);
  });

  test("a changed story or character arrives with its own unit's republish", async () => {
    const draft = await publish(editor, await saveDraft(editor));
    const story = aStory(draft.story_id, { title: "El café" });
    const ana = aCharacter(`${draft.id}-ana`, { name: "Anita" });
    await Promise.all([save(editor, "stories", story), save(editor, "characters", ana)]);
    await publish(editor, await saveDraft(editor));
    assert.equal((await listed("characters", ana.id)).name, "Ana");
    await publish(editor, draft);
    assert.deepEqual(await listed("characters", ana.id), ana);
    assert.deepEqual(await listed("stories", story.id), story);
  });

  test("an editor continues another's story with its characters", async () => {
    const first = await saveDraft(await newEditor());
    const speaker = { character_id: `${first.id}-ana` };
    const next = await publish(
      editor,
      await saveWithLine("Hello.", speaker, { story_id: first.story_id }),
    );
    assert.ok((await listed("units", next.id)).character_ids.includes(speaker.character_id));
  });

  test("withdrawing keeps the draft and progress, and hands words to the next unit", async () => {
    const late = await publish(editor, await saveWithLine("Zeppelin.", {}, { order: 902 }));
    const early = await publish(editor, await saveWithLine("Zeppelin.", {}, { order: 901 }));
    const progress = `users/${learner.uid}/progress/${early.id}-1`;
    await admin.db.doc(progress).set({ mastered: true });
    assert.deepEqual(await unitsDefining("Zeppelin"), [early.id]);

    await editor.call("unpublishUnit", { unit_id: early.id });
    assert.equal(await read(learner, `units/${early.id}`), undefined);
    assert.equal(JSON.stringify(await catalog()).includes(early.id), false);
    assert.deepEqual(await unitsDefining("Zeppelin"), [late.id]);
    assert.deepEqual(await read(learner, progress), { mastered: true });
    assert.equal((await read(editor, `drafts/${early.id}`)).revision, 1);
  });

  test("of units published together none is lost, and only one gets a contested line id", async () => {
    const contested = { id: newId() };
    const drafts = await Promise.all(
      [{}, contested, contested].map((line) => saveWithLine("Hello.", line)),
    );
    const results = await Promise.all(
      drafts.map(({ id }) => editor.call("publishUnit", { unit_id: id })),
    );
    assert.deepEqual(
      results.flatMap(({ problems }) => problems),
      [{ code: "line_id_taken", line_id: contested.id }],
    );
    for (const [i, { id }] of drafts.entries()) {
      assert.equal(Boolean(await listed("units", id)), results[i].problems.length === 0);
    }
  });
});
