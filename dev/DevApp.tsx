import AsyncStorage from "@react-native-async-storage/async-storage";
import Constants from "expo-constants";
import { connectAuthEmulator } from "firebase/auth";
import { connectFirestoreEmulator } from "firebase/firestore/lite";
import { connectFunctionsEmulator } from "firebase/functions";
import { Platform } from "react-native";

import { createApp } from "@/app/createApp";
import { files } from "@/services/files";

import { askWithPaymentSheet, PaymentSheet } from "./billing/PaymentSheet";
import { createTestBilling } from "./billing/testBilling";
import { createDevMediaStore } from "./media/store";
import { FIREBASE_SETTINGS, portsFrom } from "./stack/addresses";

declare global {
  /** Set by the browser tests of an app that has no MediaStore and no Billing, as in production. */
  var withoutStandIns: boolean | undefined;
}

// The services are found from where the app was loaded, so one build serves every stack.
const { hostname, port } = new URL(
  Platform.OS === "web" ? location.href : `http://${Constants.expoConfig?.hostUri}`,
);
const ports = portsFrom(Number(port));

const standIns = {
  mediaStore: createDevMediaStore(files, `http://${hostname}:${ports.media}`),
  billing: createTestBilling(askWithPaymentSheet, AsyncStorage),
};

const App = createApp({
  firebase: FIREBASE_SETTINGS,
  onFirebaseReady({ auth, firestore, functions }) {
    connectAuthEmulator(auth, `http://${hostname}:${ports.auth}`, { disableWarnings: true });
    connectFirestoreEmulator(firestore, hostname, ports.firestore);
    connectFunctionsEmulator(functions, hostname, ports.functions);
  },
  ...(globalThis.withoutStandIns ? {} : standIns),
});

export function DevApp() {
  return (
    <>
      <App />
      <PaymentSheet />
    </>
  );
}
