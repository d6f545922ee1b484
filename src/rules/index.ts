export { checkDictation } from "./answers";
export { scoreTranscript } from "./score";
