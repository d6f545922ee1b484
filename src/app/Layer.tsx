// A phone's own navigators put a covered screen aside.
export { Fragment as Layer } from "react";

export const STACK_PRESENTATION = "card";
