import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { basename } from "node:path";
import { after, before, describe, test } from "node:test";

import { addDays, addHours, addMinutes } from "date-fns";

import { sampleCount } from "@/audio/samples";
import { encodeWav } from "@/audio/wav";
import { takeScoreSchema } from "@/data/scoring";
import { writtenWords } from "@/rules/writtenWords";

import course from "../../content/built/course.json";
import { fromRoot } from "../../dev/stack/environment";
import { countTake, hasTakesLeft } from "../../functions/src/takes/allowance";
import { aLine } from "../support/drafts";
import { admin, newClient, signedOutClient } from "../support/emulators";
import {
  failsWith,
  newEditor,
  newId,
  publish,
  removeTestMaterial,
  saveDraft,
  testPurchase,
} from "./support";

const spoken = course.drafts[0].lines.find((line) => writtenWords(line.text_en).length >= 4);
const speech = readFileSync(
  fromRoot("content/built/media", basename(spoken.character_audio_url)),
  "base64",
);
const silence = (ms) => Buffer.from(encodeWav(new Int16Array(sampleCount(ms)))).toString("base64");

const score = (client, unit, changes = {}) =>
  client.call("scoreTake", {
    unit_id: unit.id,
    line_id: `${unit.id}-spoken`,
    range: null,
    draft: false,
    wav_base64: speech,
    ...changes,
  });

const usageOf = ({ uid }) => admin.db.doc(`usage/${uid}`);
const countsOf = async (client) => (await usageOf(client).get()).get("takes");

describe("scoreTake", () => {
  let editor, learner, free, paid, draft;

  before(async () => {
    [editor, learner] = await Promise.all([newEditor(), newClient()]);
    const saveUnit = (is_free, id = newId()) => {
      const lines = [
        aLine(`${id}-spoken`, `${id}-ana`, spoken.text_en),
        aLine(`${id}-other`, `${id}-ben`, "Good morning, how old is your brother?"),
      ];
      return saveDraft(editor, { id, is_free, lines });
    };
    free = await publish(editor, await saveUnit(true));
    paid = await publish(editor, await saveUnit(false));
    draft = await saveUnit(false);
  });
  after(removeTestMaterial);

  test("scores the audio against the line that it looks up itself", async () => {
    assert.equal(await learner.call("scoreTake", { warm: true }), null);
    assert.ok(takeScoreSchema.parse(await score(learner, free)).score >= 70);
    const mislabelled = { line_id: `${free.id}-other`, text_en: spoken.text_en };
    assert.ok((await score(learner, free, mislabelled)).score < 70);
    assert.equal((await score(learner, free, { range: { from: 1, to: 3 } })).words.length, 2);
    assert.equal(await score(learner, free, { wav_base64: silence(16_000) }), null);
  });

  test("needs a live account", async () => {
    const deleted = await newClient();
    await deleted.call("deleteAccount");
    for (const client of [signedOutClient(), deleted]) {
      await failsWith("unauthenticated", score(client, free));
      await failsWith("unauthenticated", client.call("scoreTake", { warm: true }));
    }
    assert.equal(await countsOf(deleted), undefined);
  });

  test("refuses anything but a WAV of at most 16 s, for words of a real line", async () => {
    for (const changes of [
      { wav_base64: "" },
      { wav_base64: "¿not base64?" },
      { wav_base64: btoa("OggS and so on") },
      { wav_base64: speech.slice(0, 40) },
      { wav_base64: silence(16_001) },
      { wav_base64: speech.padEnd(4_200_000, "A") },
      { range: { from: 2, to: 2 } },
      { range: { from: 0, to: 99 } },
      { unit_id: `../drafts/${draft.id}` },
    ]) {
      await failsWith("invalid-argument", score(learner, free, changes));
    }
    await failsWith("not-found", score(learner, free, { line_id: `${paid.id}-spoken` }));
  });

  test("scores a paid unit only while the account is entitled", async () => {
    const buyer = await newClient();
    const purchase = testPurchase(buyer);
    const expireIn = (hours) =>
      admin.db.doc(`entitlements/${buyer.uid}`).update({ expires_at: addHours(new Date(), hours) });
    await failsWith("permission-denied", score(buyer, paid));
    await purchase.verifyAs(buyer);
    assert.ok((await score(buyer, paid)).score >= 70);
    await expireIn(-1);
    await failsWith("permission-denied", score(buyer, paid));
    await expireIn(1);
    assert.ok((await score(buyer, paid)).score >= 70);
    await purchase.notify("refunded");
    await failsWith("permission-denied", score(buyer, paid));
  });

  test("gives a draft line's word times to editors alone", async () => {
    await failsWith("not-found", score(learner, draft));
    await failsWith("permission-denied", score(learner, draft, { draft: true }));
    const { words } = await score(editor, draft, { draft: true });
    assert.equal(
      words.filter(({ span }) => span.end_ms > span.start_ms).length,
      writtenWords(spoken.text_en).length,
    );
  });

  test("counts takes, and refuses only the account that is over its limit", async () => {
    const keen = await newClient();
    await score(keen, free);
    assert.deepEqual(Object.values(await countsOf(keen)), [1, 1]);
    // Tomorrow's count too, in case midnight passes during the test.
    await countTake(keen.uid, {}, addDays(new Date(), 1));
    const spent = Object.keys(await countsOf(keen)).map((period) => [period, 10_000]);
    await usageOf(keen).set({ takes: Object.fromEntries(spent) });
    await failsWith("resource-exhausted", score(keen, free));
    assert.ok((await score(learner, free)).score >= 70);
  });

  test("a minute allows 120 takes, and its count goes when it ends", async () => {
    const account = { uid: newId() };
    const noon = new Date("2027-01-09T12:00:00Z");
    for (let take = 1; take < 120; take++) await countTake(account.uid, {}, noon);
    assert.equal(hasTakesLeft(await countsOf(account), noon), true);
    await countTake(account.uid, await countsOf(account), noon);
    const counts = await countsOf(account);
    assert.equal(hasTakesLeft(counts, noon), false);
    assert.equal(hasTakesLeft(counts, addMinutes(noon, 1)), true);
    await countTake(account.uid, counts, addMinutes(noon, 1));
    assert.deepEqual(Object.values(await countsOf(account)).sort(), [1, 121]);
  });
});
