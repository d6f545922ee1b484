// Expo compiles this file but not the TypeScript that it imports.
import "tsx/cjs";

import config from "../app.config";

// The config's paths start from the root, and Expo reads them from this folder.
export default JSON.parse(JSON.stringify(config).replaceAll('"./', '"../'));
