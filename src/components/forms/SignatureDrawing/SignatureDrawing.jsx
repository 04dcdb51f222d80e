import Svg, { Path } from "react-native-svg";

import { useColors } from "#styles";

/** Draws a signature in ink, scaled to fill its parent. */
export function SignatureDrawing({ viewBox, pathData }) {
  const colors = useColors();
  return (
    <Svg width="100%" height="100%" viewBox={viewBox}>
      <Path
        d={pathData}
        fill="none"
        stroke={colors.onPaper}
        strokeWidth={5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
