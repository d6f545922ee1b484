import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { request } from "node:http";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, before, describe, it } from "node:test";

import { diskFiles } from "../../dev/media/diskFiles";
import { createMediaServer } from "../../dev/media/server";
import { createDevMediaStore } from "../../dev/media/store";
import { localUrl, LOOPBACK } from "../../dev/stack/addresses";
import { testStack } from "../emulator/stack";
import { itIsAMediaStore } from "./mediaStore";

describe("the development media store", () => {
  const root = mkdtempSync(path.join(tmpdir(), "media-contract-"));
  const disk = diskFiles(root);
  const { app: appPort, spare: port } = testStack.ports;
  const server = createMediaServer(path.join(root, "server"), appPort);

  const start = () => once(server.listen(port, LOOPBACK), "listening");
  async function stop() {
    server.close().closeAllConnections();
    await once(server, "close");
  }

  before(start);
  after(async () => {
    await stop();
    rmSync(root, { recursive: true });
  });

  itIsAMediaStore({
    newDevice() {
      const files = diskFiles(path.join(root, randomUUID()));
      return { files, store: createDevMediaStore(files, localUrl(port)) };
    },
    async whileOffline(work) {
      await stop();
      await work().finally(start);
    },
  });

  it("has a server that refuses a path outside its folder", async () => {
    await disk.write("outside.wav", "untouched");
    for (const method of ["GET", "PUT", "DELETE"]) {
      for (const path of ["/../outside.wav", "/course/..%2f..%2foutside.wav", "/course"]) {
        const [response] = await once(
          request({ host: LOOPBACK, port, method, path }).end(),
          "response",
        );
        assert.equal(response.resume().statusCode, 400, `${method} ${path}`);
      }
    }
    assert.equal(await disk.readText("outside.wav"), "untouched");
  });

  it("has a server that keeps nothing of an upload that was cut off", async () => {
    const headers = { "Content-Length": 1000 };
    const upload = request(`${localUrl(port)}/course/cut.wav`, { method: "PUT", headers });
    upload.write("the first bytes");
    const [, response] = await once(server, "request");
    await Promise.all([once(upload.destroy(), "error"), once(response, "close")]);
    assert.equal((await fetch(`${localUrl(port)}/course/cut.wav`)).status, 404);
  });
});
