import { Pressable, StyleSheet } from "react-native";

const SPACE_KEY_ROLES = ["checkbox", "radio", "switch", "tab"];

/** A Pressable that shows its pressed and hovered states. */
export function Touchable({
  role = "button",
  onPress,
  disabled,
  style,
  ...pressableProps
}) {
  // react-native-web maps the space key to a press only for the button role.
  function handleKeyDown(event) {
    if (event.key === " " && SPACE_KEY_ROLES.includes(role) && !disabled) {
      event.preventDefault();
      onPress(event);
    }
  }

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={onPress}
      onKeyDown={handleKeyDown}
      style={({ pressed, hovered }) => [
        style,
        hovered && styles.hovered,
        pressed && styles.pressed,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  hovered: { filter: "brightness(0.97)" },
  pressed: { opacity: 0.7 },
});
