import { createServer, type IncomingMessage, type Server, type ServerResponse } from "node:http";
import { buffer } from "node:stream/consumers";

import sirv from "sirv";

import { mediaKeySchema } from "@/data/basics";

import { diskFiles } from "./diskFiles";

const MAX_UPLOAD_BYTES = 256 * 1024 * 1024;

/** Lets in the app's own page, so that no other site open in the browser can change the store. */
function allowApp(request: IncomingMessage, response: ServerResponse, appPort: number) {
  const { hostname } = new URL(`http://${request.headers.host}`);
  response.setHeader("Access-Control-Allow-Origin", `http://${hostname}:${appPort}`);
  response.setHeader("Access-Control-Allow-Methods", "GET, HEAD, PUT, DELETE");
}

/** Stores files in `folder` under their media keys, and serves them with Range requests. */
export function createMediaServer(folder: string, appPort: number): Server {
  const files = diskFiles(folder);
  const sendFile = sirv(folder, { dev: true, extensions: [] });

  async function answer(request: IncomingMessage, response: ServerResponse) {
    const finish = (status: number) => void response.writeHead(status).end();
    allowApp(request, response, appPort);
    const key = mediaKeySchema.safeParse(request.url?.slice(1)).data;
    if (!key) return finish(400);

    switch (request.method) {
      case "GET":
      case "HEAD":
        return sendFile(request, response);
      case "PUT":
        if (!request.headers["content-length"]) return finish(411);
        if (Number(request.headers["content-length"]) > MAX_UPLOAD_BYTES) return finish(413);
        await files.write(key, await buffer(request));
        return finish(204);
      case "DELETE":
        await files.remove(key);
        return finish(204);
      case "OPTIONS":
        return finish(204);
      default:
        return finish(405);
    }
  }

  return createServer((request, response) => {
    answer(request, response).catch(() => response.writeHead(500).end());
  });
}
