import { useNavigation, type PathConfig } from "@react-navigation/native";
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from "@react-navigation/native-stack";

export type EditorRoutes = {
  EditorUnits: undefined;
  EditorStories: undefined;
  EditorUnit: { unitId: string };
  EditorDetails: { unitId: string };
  EditorCast: { unitId: string };
  EditorCharacter: { unitId: string; characterId: string };
  EditorLine: { unitId: string; lineId: string };
  EditorExercise: { unitId: string; lineId: string; exerciseId: string };
  EditorBooth: { unitId: string };
};

export type EditorScreenProps<Name extends keyof EditorRoutes> = NativeStackScreenProps<
  EditorRoutes,
  Name
>;

export const useEditorNavigation = () => useNavigation<NativeStackNavigationProp<EditorRoutes>>();

export const editorLinking: PathConfig<EditorRoutes> = {
  path: "editor",
  initialRouteName: "EditorUnits",
  screens: {
    EditorUnits: "",
    EditorStories: "historias",
    EditorUnit: "unidad/:unitId",
    EditorDetails: "unidad/:unitId/detalles",
    EditorCast: "unidad/:unitId/personajes",
    EditorCharacter: "unidad/:unitId/personajes/:characterId",
    EditorLine: "unidad/:unitId/linea/:lineId",
    EditorExercise: "unidad/:unitId/linea/:lineId/ejercicio/:exerciseId",
    EditorBooth: "unidad/:unitId/cabina",
  },
};
