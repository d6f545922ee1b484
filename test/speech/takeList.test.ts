import assert from "node:assert/strict";
import { writeFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";

import { encodeWav } from "@/audio/wav";

import { readWav } from "../../scripts/input";
import { inScratch } from "../../scripts/programs";
import { silence } from "../../scripts/speech/sounds";
import { readTakeList } from "../../scripts/speech/takeList";

const LIST = "one.wav\tHi, Ana.\ntake two.wav\tI'm Ben.\n";

const readAs = (read, name, content) =>
  inScratch(async (at) => {
    writeFileSync(at(name), content);
    return read(at(name));
  });

const SAVINGS = {
  "a byte order mark": `\ufeff${LIST}`,
  "Windows line ends": LIST.replaceAll("\n", "\r\n"),
  "old Mac line ends": LIST.replaceAll("\n", "\r"),
  "empty rows": LIST.replaceAll("\n", "\n\t\n  \n"),
  "spaces around its cells": LIST.replaceAll("\t", " \t "),
  "quoted cells": LIST.replace(/[^\t\n]+/g, '"$&"'),
  "more columns": LIST.replaceAll("\n", "\ta note\n"),
};

for (const [name, content] of Object.entries(SAVINGS)) {
  test(`a list with ${name} gives the same takes`, async () => {
    const takes = await readAs(readTakeList, "list.tsv", content);
    assert.equal(takes.map(({ file, text }) => `${path.basename(file)}\t${text}\n`).join(""), LIST);
  });
}

test("a list that cannot serve is refused, with the row at fault", async () => {
  const refused = (content, report) =>
    assert.rejects(readAs(readTakeList, "list.tsv", content), report);
  await refused(`${LIST}\nthree.wav,Bye.`, /list\.tsv:4: expected a WAV file's path, a tab/);
  await refused("one.wav\t…", /list\.tsv:1: expected/);
  await refused("", /list\.tsv: the list is empty/);
});

test("a take that cannot serve is refused by name", async () => {
  await assert.rejects(readAs(readWav, "one.wav", "ID3"), /one\.wav: this is not a PCM/);
  const long = encodeWav(silence(121_000));
  await assert.rejects(readAs(readWav, "one.wav", long), /one\.wav: this is longer than 2 minutes/);
  assert.throws(() => readWav(__dirname), /speech: there is no such file/);
});
