import type { Strings } from "../pairs";

export const lesson = {} as const satisfies Strings;
