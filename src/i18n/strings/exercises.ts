import type { Strings } from "../pairs";

export const exercises = {} as const satisfies Strings;
