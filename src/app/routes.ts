import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { EditorRoutes } from "@/components/editor/routes";

export type TabRoutes = {
  Course: undefined;
  Cast: undefined;
  Settings: undefined;
  Editor: NavigatorScreenParams<EditorRoutes> | undefined;
};

export type Routes = {
  Welcome: undefined;
  SignUp: undefined;
  SignIn: undefined;
  ResetPassword: undefined;
  Arriving: undefined;
  Placement: undefined;

  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Unit: { unitId: string };
  Dialogue: { unitId: string };
  Lesson: { unitId: string; lineId: string };
  Perform: { unitId: string; partId?: string };
  Performance: { performanceId: string };
  RadioPlay: { storyId: string };
  LevelUp: undefined;
  Character: { characterId: string };

  Cards: undefined;
  Profile: undefined;
  Paywall: { unitId?: string } | undefined;
  Performances: undefined;
  DeleteAccount: undefined;
  Downloads: undefined;
  About: undefined;
  Licences: undefined;
  Privacy: undefined;
};

/** The screens that open with no parameters. */
export type PlainRoute = {
  [Name in keyof Routes]: undefined extends Routes[Name] ? Name : never;
}[keyof Routes];

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- how the library is typed
    interface RootParamList extends Routes {}
  }
}
