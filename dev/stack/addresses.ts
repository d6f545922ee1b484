/** The `demo-` prefix keeps Firebase's tools away from every real service. */
export const PROJECT_ID = "demo-tu-turno";

export const FIREBASE_SETTINGS = { projectId: PROJECT_ID, apiKey: "demo-key", appId: "demo-app" };

export const LOOPBACK = "127.0.0.1";

/** The app comes first, so that it can find the rest from the address it was loaded from. */
export const portsFrom = (first: number) => ({
  app: first,
  auth: first + 1,
  firestore: first + 2,
  functions: first + 3,
  media: first + 4,
  hub: first + 5,
  logging: first + 6,
  firestoreWebsocket: first + 7,
  eventarc: first + 8,
  tasks: first + 9,
  /** Nothing listens here: a search for cloud credentials ends at once, on this computer. */
  metadata: first + 10,
  /** For a test that starts a server of its own. */
  spare: first + 11,
});

export type Ports = ReturnType<typeof portsFrom>;

export const localUrl = (port: number) => `http://${LOOPBACK}:${port}`;
