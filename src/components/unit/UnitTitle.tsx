import { View } from "react-native";

import { Text } from "@/components/ui";
import type { Unit } from "@/data/unit";

export function UnitTitle({ unit }: { unit: Unit }) {
  return (
    <View>
      <Text variant="title" role="heading" english>
        {unit.title_en}
      </Text>
      <Text color="muted" lang="es">
        {unit.premise_es || unit.title_es}
      </Text>
    </View>
  );
}
