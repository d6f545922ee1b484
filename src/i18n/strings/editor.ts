import type { Strings } from "../pairs";

export const editor = {} as const satisfies Strings;
