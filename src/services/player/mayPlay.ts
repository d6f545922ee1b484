import { AppState } from "react-native";

export const mayPlay = (): boolean => AppState.currentState !== "background";
