import {
  addNetworkStateListener,
  getNetworkStateAsync,
  NetworkStateType,
  type NetworkState,
} from "expo-network";
import { AppState } from "react-native";

export type Connection = "none" | "cellular" | "wifi";

/** What goes on around the app, for as long as it runs. */
export type Surroundings = {
  /** Reports the present connection, then each change. */
  watchConnection(listener: (connection: Connection) => void): void;
  watchForeground(listener: (isInForeground: boolean) => void): void;
  watchMinutes(listener: () => void): void;
};

function connectionOf({ isConnected, type }: NetworkState): Connection {
  if (isConnected === false) return "none";
  // A browser does not say how it is connected.
  return type === NetworkStateType.CELLULAR ? "cellular" : "wifi";
}

export const surroundings: Surroundings = {
  watchConnection(listener) {
    const report = (state: NetworkState) => listener(connectionOf(state));
    const look = () => void getNetworkStateAsync().then(report);
    addNetworkStateListener(report);
    // A suspended app is not told of changes.
    surroundings.watchForeground((isInForeground) => isInForeground && look());
    look();
  },
  watchForeground(listener) {
    // On iOS a launch or a system prompt passes through `inactive`, which is not leaving the app.
    let isInForeground = true;
    AppState.addEventListener("change", (state) => {
      if (isInForeground === (state !== "background")) return;
      isInForeground = !isInForeground;
      listener(isInForeground);
    });
  },
  watchMinutes(listener) {
    setInterval(listener, 60_000);
  },
};
