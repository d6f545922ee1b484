// Expo compiles this file but not the TypeScript that it imports.
import "tsx/cjs";

export { default } from "../app.config";
