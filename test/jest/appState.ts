import { AppState } from "react-native";

const listeners = new Set();

jest.spyOn(AppState, "addEventListener").mockImplementation((_name, listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
});

export function moveAppTo(state) {
  AppState.currentState = state;
  listeners.forEach((listener) => listener(state));
}
