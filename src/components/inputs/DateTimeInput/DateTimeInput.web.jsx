import { useTheme } from "@react-navigation/native";
import { useId, useState } from "react";
import { View } from "react-native";

import { typography } from "#styles";
import { formatLongDate } from "#utils";

import { AppText } from "../../texts/AppText";
import { FieldFrame } from "../FieldFrame";
import { useInputBoxStyle } from "../useInputBoxStyle";

const INPUT_STYLE = {
  flex: 1,
  minWidth: 0,
  alignSelf: "stretch",
  padding: 0,
  border: "none",
  outline: "none",
  background: "none",
  fontFamily: typography.body.fontFamily,
  fontSize: typography.body.fontSize,
};

// The input follows the browser's locale, where 01/09 may be 9 January.
const IS_BRITISH_LOCALE =
  new Intl.DateTimeFormat().resolvedOptions().locale === "en-GB";

/** The browser's date or time input. Other locales also get the value in UK form. */
export function DateTimeInput({
  mode,
  value,
  onChange,
  min,
  max,
  ref,
  ...frameProps
}) {
  const { label, error } = frameProps;
  const { colors, dark: isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useInputBoxStyle({ error, isFocused });
  const errorId = useId();
  return (
    <FieldFrame errorId={errorId} {...frameProps}>
      <View style={boxStyle}>
        <input
          ref={ref}
          type={mode}
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={error ? errorId : undefined}
          value={value ?? ""}
          min={min}
          max={max}
          onChange={(event) => onChange(event.target.value)}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={{
            ...INPUT_STYLE,
            color: colors.text,
            colorScheme: isDark ? "dark" : "light",
          }}
        />
      </View>
      {!IS_BRITISH_LOCALE && Boolean(value) && (
        <AppText variant="caption" color="textMuted">
          {mode === "date" ? formatLongDate(value) : value}
        </AppText>
      )}
    </FieldFrame>
  );
}
