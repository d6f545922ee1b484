import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui";
import { helpFor, isOnDetour, mayGoOn } from "@/rules/drill";
import { size, space } from "@/theme";

import { isLeaving } from "./session";
import type { DrillControls } from "./useDrill";

type Props = { controls: DrillControls; onCannotSpeak: () => void };

/** The buttons under the microphone. Their row keeps its height, so the microphone stays put. */
export function WaysOn(props: Props) {
  return (
    <View style={styles.row}>{!isLeaving(props.controls.session) && <Buttons {...props} />}</View>
  );
}

function Buttons({ controls: { session, goOn, takeDetour }, onCannotSpeak }: Props) {
  const { t } = useTranslation();
  const { drill } = session;
  if (mayGoOn(drill))
    return <Button label={t("common.continue")} onPress={goOn} style={styles.grow} />;
  const way = isOnDetour(drill)
    ? { label: t("drill.backToLine"), onPress: () => takeDetour([]) }
    : { label: t("drill.cannotSpeak"), onPress: onCannotSpeak };
  const skip =
    drill.detour.length > 1 ? t("drill.nextWord") : helpFor(drill).skip && t("drill.skip");
  return (
    <>
      <Button {...way} tone="link" style={styles.grow} />
      {skip && <Button label={skip} tone="soft" onPress={goOn} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: size.button, flexDirection: "row", gap: space.sm },
  grow: { flexGrow: 1, flexShrink: 1, paddingVertical: 0 },
});
