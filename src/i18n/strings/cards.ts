import type { Strings } from "../pairs";

export const cards = {} as const satisfies Strings;
