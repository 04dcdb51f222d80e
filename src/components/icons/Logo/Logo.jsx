import { View } from "react-native";
import { Circle, G, Svg } from "react-native-svg";

import { logoColors } from "#styles";

/** Three linked rings: an AMHP and two doctors. */
export function Logo({ size = 60 }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 60 60">
        <G fill="none" strokeWidth={5.5}>
          <Circle cx={30} cy={19} r={14} stroke={logoColors[0]} />
          <Circle cx={18} cy={40} r={14} stroke={logoColors[1]} />
          <Circle cx={42} cy={40} r={14} stroke={logoColors[2]} />
        </G>
      </Svg>
    </View>
  );
}
