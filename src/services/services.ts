import AsyncStorage from "@react-native-async-storage/async-storage";
import { getRandomBytes } from "expo-crypto";
import { initializeApp, type FirebaseOptions } from "firebase/app";
import { initializeAuth } from "firebase/auth";
import { getFirestore } from "firebase/firestore/lite";
import { getFunctions } from "firebase/functions";
import { v4 as uuid } from "uuid";

import type { KeyValueStore } from "@/storage/tables";

import type { Backend } from "./backend";
import type { Billing } from "./billing";
import { files } from "./files";
import type { FileArea } from "./files/fileArea";
import { createBackend, type FirebaseClients } from "./firebase/backend";
import { persistence } from "./firebase/persistence";
import { createMedia, type Media } from "./media";
import { appAssets } from "./media/appAssets";
import type { MediaStore } from "./mediaStore";
import { surroundings, type Surroundings } from "./surroundings";
import { createWindows } from "./windows";
import type { Windows } from "./windows/windows";

/** What an entry point hands to the app. */
export type AppSetup = {
  firebase: FirebaseOptions;
  mediaStore?: MediaStore;
  billing?: Billing;
  /** Runs before the clients' first request, so that it can still configure them. */
  onFirebaseReady?: (clients: FirebaseClients) => void;
};

/** Everything outside the app's own logic. State reaches the world only through these. */
export type Services = {
  backend: Backend;
  storage: KeyValueStore;
  files: FileArea;
  media: Media;
  mediaStore?: MediaStore;
  billing?: Billing;
  surroundings: Surroundings;
  windows: Windows;
  newId: () => string;
};

export function createServices(setup: AppSetup): Services {
  const { mediaStore, billing } = setup;
  const app = initializeApp(setup.firebase);
  const clients = {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  };
  setup.onFirebaseReady?.(clients);
  return {
    backend: createBackend(clients),
    storage: AsyncStorage,
    files,
    media: createMedia(appAssets, files, mediaStore),
    mediaStore,
    billing,
    surroundings,
    windows: createWindows(),
    newId: () => uuid({ random: getRandomBytes(16) }),
  };
}
