import type { ExpoConfig } from "expo/config";

const config: ExpoConfig = {
  name: "Tu Turno",
  slug: "tu-turno",
  scheme: "tuturno",
  version: "1.0.0",
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  platforms: ["ios", "android", "web"],
  ios: { bundleIdentifier: "app.tuturno", supportsTablet: true },
  android: { package: "app.tuturno" },
  web: { lang: "es", output: "single" },
  plugins: [
    [
      "expo-audio",
      {
        microphonePermission:
          "Tu Turno usa el micrófono para escuchar tu pronunciación y grabar tus actuaciones.",
        enableBackgroundPlayback: false,
      },
    ],
    "expo-asset",
    "expo-font",
    "expo-image",
    "expo-status-bar",
    "expo-video",
  ],
};

export default config;
