import type { Strings } from "../pairs";

export const drill = {} as const satisfies Strings;
