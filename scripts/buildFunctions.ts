import path from "node:path";

import { bundleFunctions } from "./bundleFunctions";

const folder = path.join(__dirname, "../functions");

// esbuild has printed the reason by the time that it rejects.
bundleFunctions({
  entry: path.join(folder, "src/index.ts"),
  outfile: path.join(folder, "lib/index.js"),
}).catch(() => process.exit(1));
