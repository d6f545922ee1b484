import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import type { ScreenProps } from "@/app/routes";
import { castMember } from "@/components/art/person";
import { Group } from "@/components/art/Group";
import { Button, Card, Hero, Screen, Text } from "@/components/ui";
import { radius, size, space, useIsShort } from "@/theme";

const CAST = [castMember("ben"), castMember("ana"), castMember("grace")];

export function WelcomeScreen({ navigation }: ScreenProps<"Welcome">) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const isShort = useIsShort();
  return (
    <Screen
      hero={
        <Hero height={height / 2}>
          <View style={styles.bubbles}>
            <Card style={[styles.bubble, styles.first]}>
              <Text variant="heading" english>
                {"Hi! I'm Ben."}
              </Text>
            </Card>
            <Card color="cue" style={[styles.bubble, styles.second]}>
              <Text variant="heading" color="onCue" english>
                {"What's your name?"}
              </Text>
            </Card>
          </View>
          <Group people={CAST} size={Math.min(Math.min(width, size.column) * 0.6, height / 3.7)} />
        </Hero>
      }
      footer={
        <>
          <Button label={t("signIn.SignUp.submit")} onPress={() => navigation.navigate("SignUp")} />
          <Button
            tone="soft"
            label={t("signIn.haveAccount")}
            onPress={() => navigation.navigate("SignIn")}
          />
        </>
      }
    >
      <View style={styles.pitch}>
        <Text variant={isShort ? "stage" : "hero"} role="heading">
          {t("common.appName")}
        </Text>
        <Text variant="lead" color="muted">
          {t("signIn.tagline")}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  bubbles: {
    flexGrow: 1,
    alignSelf: "stretch",
    justifyContent: "center",
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
  },
  bubble: { borderRadius: radius.sheet, paddingVertical: space.md },
  first: { alignSelf: "flex-start", borderBottomLeftRadius: space.xs },
  second: { alignSelf: "flex-end", borderBottomRightRadius: space.xs },
  pitch: { gap: space.sm, padding: space.sm },
});
