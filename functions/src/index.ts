import { initializeApp } from "firebase-admin/app";

import { createFunctions } from "./createFunctions";
import { configuredVerifiers } from "./stores/configuration";

initializeApp();

module.exports = createFunctions({ verifiers: configuredVerifiers(process.env) });
