import type { Strings } from "../pairs";

export const paywall = {} as const satisfies Strings;
