import { useTheme } from "@react-navigation/native";
import { useId, useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { spacing, typography } from "#styles";

import { Icon } from "../../icons/Icon";
import { AppText } from "../../texts/AppText";
import { FieldFrame } from "../FieldFrame";
import { useInputBoxStyle } from "../useInputBoxStyle";

/**
 * A labelled TextInput. `prefix` and `suffix` are muted text beside the value,
 * and `trailing` is a plain IconButton.
 */
export function Input({
  label,
  hint,
  error,
  isOptional,
  isLabelHidden,
  isFlexible,
  value,
  onChange,
  onFocus,
  onBlur,
  icon,
  iconColor,
  prefix,
  suffix,
  trailing,
  style,
  ...textInputProps
}) {
  const { colors, dark: isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useInputBoxStyle({ error, isFocused });
  const errorId = useId();

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <FieldFrame
      {...{
        label,
        hint,
        error,
        errorId,
        isOptional,
        isLabelHidden,
        isFlexible,
      }}
    >
      <View style={[boxStyle, trailing && styles.boxWithTrailing]}>
        {icon && <Icon icon={icon} color={iconColor} />}
        {Boolean(prefix) && <AppText color="textMuted">{prefix}</AppText>}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={error ? errorId : undefined}
          accessibilityHint={error || hint}
          value={value ?? ""}
          onChangeText={onChange}
          onFocus={handleFocus}
          onBlur={handleBlur}
          keyboardAppearance={isDark ? "dark" : "light"}
          placeholderTextColor={colors.textMuted}
          style={[
            styles.input,
            textInputProps.multiline && styles.multiline,
            { color: colors.text },
            style,
          ]}
          {...textInputProps}
        />
        {Boolean(suffix) && (
          <AppText
            variant="secondary"
            color="textMuted"
            numberOfLines={1}
            style={styles.suffix}
          >
            {suffix}
          </AppText>
        )}
        {trailing}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  boxWithTrailing: { paddingRight: 2 },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: "stretch",
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    // The box shows the focus.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 104,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: "top",
  },
  suffix: { maxWidth: "40%" },
});
