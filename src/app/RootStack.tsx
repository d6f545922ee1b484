import { RadioPlayScreen } from "@/components/dialogue/RadioPlayScreen";
import { LateScores } from "@/components/late-scores/LateScores";
import { LevelUpScreen } from "@/components/perform/LevelUpScreen";
import { ArrivingScreen } from "@/components/sign-in/ArrivingScreen";
import { CredentialsScreen } from "@/components/sign-in/CredentialsScreen";
import { PlacementScreen } from "@/components/sign-in/PlacementScreen";
import { ResetPasswordScreen } from "@/components/sign-in/ResetPasswordScreen";
import { WelcomeScreen } from "@/components/sign-in/WelcomeScreen";
import { useAppSelector } from "@/state/hooks";
import { selectPlacement } from "@/state/learner/selectors";
import type { RootState } from "@/state/reducer";
import { selectSessionStatus } from "@/state/session/selectors";

import { Stack, unitScreens } from "./Stack";
import { Tabs } from "./Tabs";

const SCREENS = {
  visitor: (
    <Stack.Group>
      <Stack.Screen name="Welcome" getComponent={() => WelcomeScreen} />
      <Stack.Screen name="SignUp" getComponent={() => CredentialsScreen} />
      <Stack.Screen name="SignIn" getComponent={() => CredentialsScreen} />
      <Stack.Screen name="ResetPassword" getComponent={() => ResetPasswordScreen} />
    </Stack.Group>
  ),
  arriving: <Stack.Screen name="Arriving" getComponent={() => ArrivingScreen} />,
  newcomer: <Stack.Screen name="Placement" getComponent={() => PlacementScreen} />,
  learner: (
    <Stack.Group>
      <Stack.Screen name="Tabs" getComponent={() => Tabs} />
      {unitScreens}
      <Stack.Screen name="RadioPlay" getComponent={() => RadioPlayScreen} />
      <Stack.Screen name="LevelUp" getComponent={() => LevelUpScreen} />
    </Stack.Group>
  ),
};

function selectAudience(state: RootState): keyof typeof SCREENS {
  const status = selectSessionStatus(state);
  if (status === "loading") return "arriving";
  if (status !== "ready") return "visitor";
  return selectPlacement(state) ? "learner" : "newcomer";
}

export function RootStack() {
  const audience = useAppSelector(selectAudience);
  return (
    <>
      <Stack.Navigator screenOptions={{ headerShown: false }}>{SCREENS[audience]}</Stack.Navigator>
      {audience === "learner" && <LateScores />}
    </>
  );
}
