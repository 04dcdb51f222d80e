import { View } from "react-native";

import { useColors } from "#styles";

/** A decorative Lucide icon in the colour token `color`. */
export function Icon({ icon: LucideIcon, color = "textMuted", size = 20 }) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <LucideIcon color={colors[color]} size={size} />
    </View>
  );
}
