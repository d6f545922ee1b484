export { expect } from "@playwright/test";

export { course, mediaFile, voiceOf } from "./course";
export { newAccount, signIn, test } from "./fixtures";
export { recordButton, say, silence } from "./microphone";
