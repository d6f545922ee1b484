import type { Strings } from "../pairs";

export const profile = {} as const satisfies Strings;
