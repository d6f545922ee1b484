/** Phones' own navigators see to the screens that another covers. */
export const covering = { screenLayout: undefined, presentation: undefined };
