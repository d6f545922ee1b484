import path from "node:path";

import { z } from "zod";

import { LOOPBACK, portsFrom, PROJECT_ID, type Ports } from "./addresses";
import { SetupError } from "./lifetime";

const DEFAULT_PORT_BASE = 8400;
const TEST_PORT_OFFSET = 20;

const portBaseSchema = z.coerce.number().int().min(1024).max(65_000).default(DEFAULT_PORT_BASE);

export const fromRoot = (...parts: string[]) => path.join(__dirname, "../..", ...parts);

function portBase(): number {
  const base = portBaseSchema.safeParse(process.env.TU_TURNO_PORT_BASE);
  if (!base.success) throw new SetupError("TU_TURNO_PORT_BASE must be from 1024 to 65000.");
  return base.data;
}

export const devPorts = () => portsFrom(portBase());
export const testPorts = () => portsFrom(portBase() + TEST_PORT_OFFSET);

/**
 * Points this process and its children at one stack. Left alone, Expo and Google's libraries call
 * out for updates, telemetry and cloud credentials.
 */
export function enterLocalEnvironment(ports: Ports) {
  Object.assign(process.env, {
    EXPO_NO_TELEMETRY: "1",
    EXPO_OFFLINE: "1",
    EXPO_UNSTABLE_HEADLESS: "1",
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${ports.auth}`,
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: "true",
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${ports.firestore}`,
    GCE_METADATA_HOST: `${LOOPBACK}:${ports.metadata}`,
    GCLOUD_PROJECT: PROJECT_ID,
    METADATA_SERVER_DETECTION: "none",
    NO_UPDATE_NOTIFIER: "1",
    TU_TURNO_MEDIA_URL: `http://${LOOPBACK}:${ports.media}`,
  });
}
