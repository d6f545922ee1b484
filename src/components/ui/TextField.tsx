import { useState, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";

import { size, space, typography, useColors } from "@/theme";

import { Announced } from "./Announced";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

export type Props = TextInputProps & {
  label: string;
  /** For a field whose purpose the screen already shows. Screen readers still get the label. */
  labelHidden?: boolean;
  lang?: string;
  hint?: string;
  error?: string;
  ref?: Ref<TextInput>;
};

export function TextField({ label, labelHidden, hint, error, style, ...input }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const [isRevealed, setRevealed] = useState(false);
  return (
    <View style={styles.field}>
      {!labelHidden && (
        <Text variant="small" color="muted" aria-hidden>
          {label}
        </Text>
      )}
      <View style={styles.box}>
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={typography.body.maxScale}
          style={[
            styles.input,
            input.multiline && styles.multiline,
            input.secureTextEntry && styles.secret,
            { color: colors.ink, backgroundColor: colors.card },
            { borderColor: error ? colors.wrong : colors.outline },
            style,
          ]}
          {...input}
          secureTextEntry={input.secureTextEntry && !isRevealed}
        />
        {input.secureTextEntry && (
          <View style={styles.reveal}>
            <IconButton
              icon={isRevealed ? "eye-slash" : "eye"}
              tone="quiet"
              label={t(isRevealed ? "common.hidePassword" : "common.showPassword")}
              onPress={() => setRevealed(!isRevealed)}
            />
          </View>
        )}
      </View>
      {error ? (
        <Announced message={error} urgent>
          <Text variant="small" color="wrong">
            {error}
          </Text>
        </Announced>
      ) : (
        !!hint && (
          <Text variant="small" color="muted">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  box: { justifyContent: "center" },
  input: {
    ...typography.body.style,
    minHeight: size.target + space.xs,
    padding: space.md,
    borderWidth: 1,
    borderRadius: space.md,
  },
  multiline: { minHeight: 96, textAlignVertical: "top" },
  secret: { paddingRight: size.target + space.xs },
  reveal: { position: "absolute", right: space.xs },
});
