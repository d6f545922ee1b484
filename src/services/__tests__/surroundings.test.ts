import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";
import { AppState } from "react-native";

import { surroundings } from "../surroundings";

jest.mock("expo-network", () => ({
  NetworkStateType: { CELLULAR: "CELLULAR" },
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

const goThrough = (...states) => states.forEach(AppState.addEventListener.mock.lastCall[1]);

test("mobile data is told from Wi-Fi, also when it changed while the app was suspended", async () => {
  const seen = [];
  getNetworkStateAsync.mockResolvedValue({ isConnected: true, type: "WIFI" });
  surroundings.watchConnection((connection) => seen.push(connection));
  await Promise.resolve();
  addNetworkStateListener.mock.lastCall[0]({ isConnected: false, type: "NONE" });

  getNetworkStateAsync.mockResolvedValue({ isConnected: true, type: "CELLULAR" });
  goThrough("background", "active");
  await Promise.resolve();
  expect(seen).toEqual(["wifi", "none", "cellular"]);
});

test("a system prompt is not leaving the app", () => {
  const seen = [];
  surroundings.watchForeground((isInForeground) => seen.push(isInForeground));
  goThrough("inactive", "active", "inactive", "background", "active");
  expect(seen).toEqual([false, true]);
});
