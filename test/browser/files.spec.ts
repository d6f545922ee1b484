import { buildSync } from "esbuild";

import type { FileArea } from "@/services/files/fileArea";

import { fromRoot } from "../../dev/stack/environment";
import { expect, test } from "../support";
import { openOrigin } from "../support/fixtures";

declare const files: FileArea;

test.describe("the browser's files", () => {
  test.beforeEach(async ({ page }) => {
    const contents = 'import { files } from "./index.web"; globalThis.files = files;';
    const stdin = { contents, resolveDir: fromRoot("src/services/files") };
    await page.addInitScript(buildSync({ stdin, bundle: true, write: false }).outputFiles[0]!.text);
    await openOrigin(page);
  });

  test("outlast a reload, and are listed and removed by folder", async ({ page }) => {
    await page.evaluate(async () => {
      await files.write("takes/ana/unit/one.wav", Uint8Array.of(9, 0, 255, 7).subarray(1));
      await files.write("takes/ana0/note.json", "¿café?");
    });
    await page.reload();

    expect(await page.evaluate(() => files.readBytes("takes/ana/unit/one.wav"))).toEqual(
      Uint8Array.of(0, 255, 7),
    );
    expect(await page.evaluate(() => files.list("takes/ana"))).toEqual([
      { path: "takes/ana/unit/one.wav", bytes: 3 },
    ]);
    await page.evaluate(() => files.remove("takes/ana"));
    expect(await page.evaluate(() => files.exists("takes/ana/unit/one.wav"))).toBe(false);
    expect(await page.evaluate(() => files.readText("takes/ana0/note.json"))).toBe("¿café?");
  });

  test("have one typed address each, until they are rewritten or removed", async ({ page }) => {
    const write = (text: string) =>
      page.evaluate((text) => files.write("takes/one.wav", text), text);
    const address = () => page.evaluate(() => files.uri("takes/one.wav"));
    const open = (uri: string) =>
      page.evaluate(async (uri) => {
        const response = await fetch(uri).catch(() => null);
        return response && [response.headers.get("Content-Type"), await response.text()];
      }, uri);

    await write("first");
    const first = await address();
    expect(await address()).toBe(first);
    await write("second");
    const second = await address();
    expect(await open(first)).toBeNull();
    expect(await open(second)).toEqual(["audio/wav", "second"]);
    await page.evaluate(() => files.remove("takes"));
    expect(await open(second)).toBeNull();
  });

  test("keep earlier work when the quota runs out", async ({ page, context, baseURL }) => {
    const devTools = await context.newCDPSession(page);
    await devTools.send("Storage.overrideQuotaForOrigin", { origin: baseURL!, quotaSize: 100_000 });
    await page.evaluate(() => files.write("takes/best.wav", "earlier"));

    const failure = await page.evaluate(() =>
      files.write("takes/best.wav", new Uint8Array(1_000_000)).catch((error) => error.kind),
    );
    expect(failure).toBe("storage_full");
    expect(await page.evaluate(() => files.readText("takes/best.wav"))).toBe("earlier");
  });
});
