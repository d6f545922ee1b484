import { LOOPBACK, type Ports } from "../../dev/stack/addresses";

/** The emulators' firebase.json. Only the three that the app calls listen on `host`. */
export const emulatorConfig = (ports: Ports, host: string) => ({
  firestore: { rules: "firestore.rules" },
  functions: { source: "functions" },
  emulators: {
    auth: { host, port: ports.auth },
    firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
    functions: { host, port: ports.functions },
    hub: { host: LOOPBACK, port: ports.hub },
    logging: { host: LOOPBACK, port: ports.logging },
    eventarc: { host: LOOPBACK, port: ports.eventarc },
    tasks: { host: LOOPBACK, port: ports.tasks },
    ui: { enabled: false },
    // The rules tests keep their documents in a project of their own.
    singleProjectMode: false,
  },
});
