import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useEffect } from "react";

import { openEditor } from "@/state/editor/opening";
import { useAppDispatch } from "@/state/hooks";

import { BoothScreen } from "./booth/BoothScreen";
import { CastScreen } from "./cast/CastScreen";
import { CharacterScreen } from "./cast/CharacterScreen";
import { StoriesScreen } from "./course/StoriesScreen";
import { UnitListScreen } from "./course/UnitListScreen";
import { ExerciseScreen } from "./exercise/ExerciseScreen";
import { WithMaterial } from "./frame/WithMaterial";
import { LineScreen } from "./line/LineScreen";
import type { EditorRoutes } from "./routes";
import { DetailsScreen } from "./unit/DetailsScreen";
import { UnitScreen } from "./unit/UnitScreen";

const Stack = createNativeStackNavigator<EditorRoutes>();

export default function EditorStack() {
  const dispatch = useAppDispatch();
  useEffect(() => dispatch(openEditor()), [dispatch]);
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <WithMaterial>{children}</WithMaterial>}
    >
      <Stack.Screen name="EditorUnits" component={UnitListScreen} />
      <Stack.Screen name="EditorStories" component={StoriesScreen} />
      <Stack.Screen name="EditorUnit" component={UnitScreen} />
      <Stack.Screen name="EditorDetails" component={DetailsScreen} />
      <Stack.Screen name="EditorCast" component={CastScreen} />
      <Stack.Screen name="EditorCharacter" component={CharacterScreen} />
      <Stack.Screen name="EditorLine" component={LineScreen} />
      <Stack.Screen name="EditorExercise" component={ExerciseScreen} />
      <Stack.Screen name="EditorBooth" component={BoothScreen} />
    </Stack.Navigator>
  );
}
