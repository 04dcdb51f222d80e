import { StyleSheet } from "react-native";

import { spacing } from "#styles";

import { Touchable } from "../../buttons/Touchable";
import { Icon } from "../../icons/Icon";
import { AppText } from "../../texts/AppText";
import { FieldFrame } from "../FieldFrame";
import { useInputBoxStyle } from "../useInputBoxStyle";

/** Looks like an input, shows `text`, and opens a picker when pressed. */
export function PickerButton({
  text,
  placeholder,
  icon,
  onPress,
  ref,
  ...frameProps
}) {
  const boxStyle = useInputBoxStyle({ error: frameProps.error });
  return (
    <FieldFrame {...frameProps}>
      <Touchable
        ref={ref}
        aria-label={`${frameProps.label}: ${text || placeholder}`}
        onPress={onPress}
        style={boxStyle}
      >
        <AppText color={text ? "text" : "textMuted"} style={styles.text}>
          {text || placeholder}
        </AppText>
        <Icon icon={icon} />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, minWidth: 0, paddingVertical: spacing.sm },
});
