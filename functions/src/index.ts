import { initializeApp } from "firebase-admin/app";

import { createFunctions } from "./createFunctions";

initializeApp();

module.exports = createFunctions({ verifiers: new Map() });
