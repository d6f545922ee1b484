import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { later } from "./later";
import type { Routes } from "./routes";

export const Stack = createNativeStackNavigator<Routes>();

/** The screens of one unit, which an editor's preview shows too. */
export const unitScreens = (
  <Stack.Group>
    <Stack.Screen name="Unit" getComponent={later("UnitScreen")} />
    <Stack.Screen name="Character" getComponent={later("CharacterScreen")} />
    <Stack.Group screenOptions={{ animation: "slide_from_bottom" }}>
      <Stack.Screen name="Dialogue" getComponent={later("DialogueScreen")} />
      <Stack.Screen name="Lesson" getComponent={later("LessonScreen")} />
      <Stack.Screen name="Perform" getComponent={later("PerformScreen")} />
      <Stack.Screen name="Performance" getComponent={later("PerformanceScreen")} />
    </Stack.Group>
  </Stack.Group>
);
