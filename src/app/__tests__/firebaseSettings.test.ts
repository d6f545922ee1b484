import { firebaseSettings } from "../firebaseSettings";

test("each missing Firebase setting is named", () => {
  process.env.EXPO_PUBLIC_FIREBASE_API_KEY = "key";
  process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID = "";
  delete process.env.EXPO_PUBLIC_FIREBASE_APP_ID;
  expect(firebaseSettings).toThrow(
    "Missing Firebase settings: EXPO_PUBLIC_FIREBASE_PROJECT_ID, EXPO_PUBLIC_FIREBASE_APP_ID",
  );

  process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID = "project";
  process.env.EXPO_PUBLIC_FIREBASE_APP_ID = "app";
  expect(firebaseSettings()).toEqual({ apiKey: "key", projectId: "project", appId: "app" });
});
