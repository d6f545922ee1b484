import { RadioPlayScreen } from "@/components/dialogue/RadioPlayScreen";
import { DownloadsScreen } from "@/components/downloads/DownloadsScreen";
import { CardsScreen } from "@/components/flashcards/CardsScreen";
import { LateScores } from "@/components/late-scores/LateScores";
import { PaywallScreen } from "@/components/paywall/PaywallScreen";
import { LevelUpScreen } from "@/components/perform/LevelUpScreen";
import { DeleteAccountScreen } from "@/components/profile/DeleteAccountScreen";
import { PerformancesScreen } from "@/components/profile/PerformancesScreen";
import { ProfileScreen } from "@/components/profile/ProfileScreen";
import { AboutScreen } from "@/components/settings/AboutScreen";
import { LicencesScreen } from "@/components/settings/LicencesScreen";
import { PrivacyScreen } from "@/components/settings/PrivacyScreen";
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
    // Its own key, or signing out on the privacy page would leave only that page open.
    <Stack.Group navigationKey="visitor">
      <Stack.Screen name="Welcome" getComponent={() => WelcomeScreen} />
      <Stack.Screen name="SignUp" getComponent={() => CredentialsScreen} />
      <Stack.Screen name="SignIn" getComponent={() => CredentialsScreen} />
      <Stack.Screen name="ResetPassword" getComponent={() => ResetPasswordScreen} />
      <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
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
      <Stack.Screen name="Cards" getComponent={() => CardsScreen} />
      <Stack.Screen name="Paywall" getComponent={() => PaywallScreen} />
      <Stack.Screen name="Profile" getComponent={() => ProfileScreen} />
      <Stack.Screen name="Performances" getComponent={() => PerformancesScreen} />
      <Stack.Screen name="DeleteAccount" getComponent={() => DeleteAccountScreen} />
      <Stack.Screen name="Downloads" getComponent={() => DownloadsScreen} />
      <Stack.Screen name="About" getComponent={() => AboutScreen} />
      <Stack.Screen name="Licences" getComponent={() => LicencesScreen} />
      <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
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
