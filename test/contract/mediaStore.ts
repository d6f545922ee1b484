import assert from "node:assert/strict";
import { randomBytes, randomUUID } from "node:crypto";
import { it } from "node:test";

import type { FileArea } from "@/services/files/fileArea";
import type { MediaStore } from "@/services/mediaStore";

interface MediaStoreSubject {
  /** A device with an empty file area. All devices reach the same stored files. */
  newDevice(): { store: MediaStore; files: FileArea };
  whileOffline(work: () => Promise<void>): Promise<void>;
}

const ESCAPING_KEYS = [
  "../outside.wav",
  "/course/outside.wav",
  "course/../../outside.wav",
  "course/%2e%2e/%2e%2e/outside.wav",
  "course\\..\\..\\outside.wav",
  "users/ana/../ben/take.wav",
  "course/clip.wav?other.wav",
  "course",
  "",
];

const newKey = () => `users/ana/performances/${randomUUID()}.wav`;

/** What the app and the functions rely on. Call it inside a `describe` for each implementation. */
export function itIsAMediaStore({ newDevice, whileOffline }: MediaStoreSubject) {
  async function upload(key = newKey()) {
    const device = newDevice();
    const content = new Uint8Array(randomBytes(70_000));
    await device.files.write("take.wav", content);
    return { ...device, key, content, url: await device.store.put("take.wav", key) };
  }

  it("gives URLs that serve the file's bytes, whole or by range", async () => {
    const { key, content, url } = await upload();
    assert.deepEqual(new Uint8Array(await (await fetch(url)).arrayBuffer()), content);

    const part = await fetch(await newDevice().store.get(key), { headers: { Range: "bytes=5-9" } });
    assert.equal(part.status, 206);
    assert.deepEqual(new Uint8Array(await part.arrayBuffer()), content.slice(5, 10));
  });

  it("takes a repeated upload, and leaves the local file in place", async () => {
    const { store, files, key, content } = await upload();
    await store.put("take.wav", key);
    assert.deepEqual(await files.readBytes("take.wav"), content);
    assert.deepEqual(await files.readBytes(await store.cache(key)), content);
  });

  it("gives another device a whole copy that keeps the extension", async () => {
    const { key, content } = await upload();
    const { store, files } = newDevice();
    for (const path of await Promise.all([store.cache(key), store.cache(key)])) {
      assert.match(path, /\.wav$/);
      assert.deepEqual(await files.readBytes(path), content);
    }
  });

  it("fetches a copy again after the app removed it", async () => {
    const { store, files, key, content } = await upload();
    await files.remove(await store.cache(key));
    assert.deepEqual(await files.readBytes(await store.cache(key)), content);
  });

  it("deletes the file and its copy, and takes a repeated deletion", async () => {
    const { store, files, key } = await upload();
    const copy = await store.cache(key);
    await store.delete(key);
    await store.delete(key);
    assert.equal(await files.exists(copy), false);
    await assert.rejects(newDevice().store.get(key), { kind: "not_found" });
  });

  it("rejects a missing key and leaves no file for it", async () => {
    const { store } = newDevice();
    const key = newKey();
    await assert.rejects(store.get(key), { kind: "not_found" });
    await assert.rejects(store.cache(key), { kind: "not_found" });
    await whileOffline(() => assert.rejects(store.cache(key)));
  });

  it("answers offline for what it holds, and fails transfers as temporary", async () => {
    const { store, files, key, content } = await upload();
    await store.cache(key);
    await whileOffline(async () => {
      assert.deepEqual(await files.readBytes(await store.cache(key)), content);
      await assert.rejects(store.put("take.wav", newKey()), { isTemporary: true });
      await assert.rejects(newDevice().store.cache(key), { isTemporary: true });
      await assert.rejects(newDevice().store.delete(key), { isTemporary: true });
    });
    assert.ok(await store.get(key));
  });

  it("refuses every key that could reach outside its own file", async () => {
    const { store, key: keptKey } = await upload(`course/${randomUUID()}.wav`);
    for (const key of ESCAPING_KEYS) {
      await assert.rejects(store.put("take.wav", key), { isTemporary: false }, key);
      await assert.rejects(store.get(key), { isTemporary: false }, key);
      await assert.rejects(store.cache(key), { isTemporary: false }, key);
      await assert.rejects(store.delete(key), { isTemporary: false }, key);
    }
    assert.ok(await store.get(keptKey));
  });
}
