import { Column } from "../../layout/Column";
import { AppText } from "../../texts/AppText";

export function TaskHeading({ title, description }) {
  return (
    <Column gap="xs">
      <AppText variant="heading" headingLevel={2}>
        {title}
      </AppText>
      <AppText variant="secondary" color="textMuted">
        {description}
      </AppText>
    </Column>
  );
}
