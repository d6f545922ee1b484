import { useEffect } from "react";

import { LateScores } from "@/components/late-scores/LateScores";
import { afterPaint } from "@/services/afterPaint";
import { useAppSelector } from "@/state/hooks";
import { selectPlacement } from "@/state/learner/selectors";
import type { RootState } from "@/state/reducer";
import { selectSessionStatus } from "@/state/session/selectors";

import { later, loadLaterScreens } from "./later";
import { STACK_PRESENTATION } from "./Layer";
import { screenLayout } from "./screenLayout";
import { Stack, unitScreens } from "./Stack";
import { Tabs } from "./Tabs";

const SCREENS = {
  visitor: (
    // Its own key, or signing out on the privacy page would leave only that page open.
    <Stack.Group navigationKey="visitor">
      <Stack.Screen name="Welcome" getComponent={later("WelcomeScreen")} />
      <Stack.Screen name="SignUp" getComponent={later("CredentialsScreen")} />
      <Stack.Screen name="SignIn" getComponent={later("CredentialsScreen")} />
      <Stack.Screen name="ResetPassword" getComponent={later("ResetPasswordScreen")} />
      <Stack.Screen name="Privacy" getComponent={later("PrivacyScreen")} />
    </Stack.Group>
  ),
  arriving: <Stack.Screen name="Arriving" getComponent={later("ArrivingScreen")} />,
  newcomer: <Stack.Screen name="Placement" getComponent={later("PlacementScreen")} />,
  learner: (
    <Stack.Group>
      <Stack.Screen name="Tabs" component={Tabs} />
      {unitScreens}
      <Stack.Screen name="RadioPlay" getComponent={later("RadioPlayScreen")} />
      <Stack.Screen name="LevelUp" getComponent={later("LevelUpScreen")} />
      <Stack.Screen name="Cards" getComponent={later("CardsScreen")} />
      <Stack.Screen name="Paywall" getComponent={later("PaywallScreen")} />
      <Stack.Screen name="Profile" getComponent={later("ProfileScreen")} />
      <Stack.Screen name="Performances" getComponent={later("PerformancesScreen")} />
      <Stack.Screen name="DeleteAccount" getComponent={later("DeleteAccountScreen")} />
      <Stack.Screen name="Downloads" getComponent={later("DownloadsScreen")} />
      <Stack.Screen name="About" getComponent={later("AboutScreen")} />
      <Stack.Screen name="Licences" getComponent={later("LicencesScreen")} />
      <Stack.Screen name="Privacy" getComponent={later("PrivacyScreen")} />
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
  useEffect(() => afterPaint(loadLaterScreens), []);
  return (
    <>
      <Stack.Navigator
        screenOptions={{ headerShown: false, presentation: STACK_PRESENTATION }}
        screenLayout={screenLayout}
      >
        {SCREENS[audience]}
      </Stack.Navigator>
      {audience === "learner" && <LateScores />}
    </>
  );
}
