import type { Strings } from "../pairs";

export const audio = {} as const satisfies Strings;
