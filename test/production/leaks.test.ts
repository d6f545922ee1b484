import assert from "node:assert/strict";
import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { before, describe, it } from "node:test";

import { EDITOR_LOGIN } from "../../dev/seed/logins";
import { fromRoot } from "../../dev/stack/environment";
import { bundleFunctions } from "../../scripts/bundleFunctions";
import { leaksIn } from "./leaks";

const bundle = fromRoot("artifacts/leaks/bundle.js");

async function leaksInBundleOf(sources: Record<string, string>) {
  const map = { sources: Object.keys(sources), sourcesContent: Object.values(sources) };
  await writeFile(bundle, map.sourcesContent.join("\n"));
  await writeFile(`${bundle}.map`, JSON.stringify(map));
  return leaksIn(bundle);
}

describe("the production check", () => {
  before(() => mkdir(path.dirname(bundle), { recursive: true }));

  it("finds the stand-ins in the development functions", async () => {
    await bundleFunctions({ entry: fromRoot("dev/functions.ts"), outfile: bundle });
    assert.match((await leaksIn(bundle)).join(), /dev\/media\/store\.ts/);
  });

  it("finds a file of test/ as Metro names it", async () => {
    const leaks = await leaksInBundleOf({ "/src/app.ts": "", "/test/support/course.ts": "" });
    assert.deepEqual(leaks, ["holds /test/support/course.ts"]);
  });

  it("finds a test login", async () => {
    const leaks = await leaksInBundleOf({ "/src/app.ts": `signIn("${EDITOR_LOGIN.email}")` });
    assert.deepEqual(leaks, ['holds "tuturno.test"']);
  });

  it("finds an emulator's address in the app, and lets a library have one", async () => {
    const leaks = await leaksInBundleOf({
      "/src/app.ts": 'fetch("http://127.0.0.1:9099")',
      "/node_modules/library/index.js": 'const fallback = "http://localhost"',
    });
    assert.deepEqual(leaks, ['holds "127.0.0.1" from /src/app.ts']);
  });

  it("does not pass a bundle whose sources it cannot see", async () => {
    assert.deepEqual(await leaksInBundleOf({}), ["its source map lists nothing of src/"]);
  });
});
