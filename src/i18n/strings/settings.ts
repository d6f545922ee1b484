import type { Strings } from "../pairs";

export const settings = {} as const satisfies Strings;
