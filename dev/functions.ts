import { initializeApp } from "firebase-admin/app";

import { createFunctions } from "../functions/src/createFunctions";
import { testStoreVerifier } from "./billing/testStoreVerifier";
import { mediaStore } from "./media/functionsMedia";

initializeApp();

module.exports = createFunctions({ mediaStore, verifiers: new Map([["test", testStoreVerifier]]) });
