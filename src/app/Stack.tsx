import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { CharacterScreen } from "@/components/cast/CharacterScreen";
import { DialogueScreen } from "@/components/dialogue/DialogueScreen";
import { LessonScreen } from "@/components/line-lesson/LessonScreen";
import { PerformanceScreen } from "@/components/perform/PerformanceScreen";
import { PerformScreen } from "@/components/perform/PerformScreen";
import { UnitScreen } from "@/components/unit/UnitScreen";

import type { Routes } from "./routes";

export const Stack = createNativeStackNavigator<Routes>();

/** The screens of one unit, which an editor's preview shows too. */
export const unitScreens = (
  <Stack.Group>
    <Stack.Screen name="Unit" getComponent={() => UnitScreen} />
    <Stack.Screen name="Character" getComponent={() => CharacterScreen} />
    <Stack.Group screenOptions={{ animation: "slide_from_bottom" }}>
      <Stack.Screen name="Dialogue" getComponent={() => DialogueScreen} />
      <Stack.Screen name="Lesson" getComponent={() => LessonScreen} />
      <Stack.Screen name="Perform" getComponent={() => PerformScreen} />
      <Stack.Screen name="Performance" getComponent={() => PerformanceScreen} />
    </Stack.Group>
  </Stack.Group>
);
