import type { ExpoConfig } from "expo/config";

const BRAND_BLUE = "#4a5bc4";

const config: ExpoConfig = {
  name: "Tu Turno",
  slug: "tu-turno",
  scheme: "tuturno",
  version: "1.1.0",
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  platforms: ["ios", "android", "web"],
  ios: { bundleIdentifier: "app.tuturno", supportsTablet: true },
  android: {
    package: "app.tuturno",
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
      backgroundColor: BRAND_BLUE,
    },
  },
  web: { lang: "es", output: "single", favicon: "./assets/favicon.png", themeColor: BRAND_BLUE },
  plugins: [
    [
      "expo-audio",
      {
        microphonePermission:
          "Tu Turno usa el micrófono para escuchar tu pronunciación y grabar tus actuaciones.",
        enableBackgroundPlayback: false,
      },
    ],
    [
      "expo-splash-screen",
      { image: "./assets/splash.png", imageWidth: 200, backgroundColor: BRAND_BLUE },
    ],
    "expo-asset",
    "expo-font",
    "expo-image",
    "expo-status-bar",
    "expo-video",
  ],
};

export default config;
