import { getToneTokens } from "#styles";
import { getNameInitials } from "#utils";

import { AppText } from "../../texts/AppText";
import { IconCircle } from "../IconCircle";

const NAME_TONES = ["primary", "accent", "neutral"];

/** The initials of `name`, in a tone that is stable for the name. */
export function Avatar({
  name,
  tone = NAME_TONES[name.length % NAME_TONES.length],
  size = 44,
}) {
  return (
    <IconCircle tone={tone} size={size}>
      <AppText
        weight="semibold"
        color={getToneTokens(tone).foreground}
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {getNameInitials(name)}
      </AppText>
    </IconCircle>
  );
}
