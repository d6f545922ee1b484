import type { Strings } from "../pairs";

export const downloads = {} as const satisfies Strings;
