import { ActivityIndicator } from "react-native";

import { AppText, IconCircle, ListCard, ListRow, QueryView } from "#components";
import { useCurrentUser, useFormTemplatesQuery } from "#hooks";
import { useColors } from "#styles";
import { joinDetails } from "#utils";

/** The templates that the user's role signs. `pendingCode` is being created. */
export function TemplateChoices({ pendingCode, onSelect }) {
  const colors = useColors();
  const { role } = useCurrentUser();
  const query = useFormTemplatesQuery();

  const renderTemplate = ({ code, title, description }) => (
    <ListRow
      key={code}
      aria-label={joinDetails(code, title, description)}
      title={title}
      subtitle={description}
      disabled={Boolean(pendingCode)}
      onPress={() => onSelect(code)}
      leading={
        <IconCircle>
          {code === pendingCode ? (
            <ActivityIndicator color={colors.primary} />
          ) : (
            <AppText variant="label" color="primary" allowFontScaling={false}>
              {code}
            </AppText>
          )}
        </IconCircle>
      }
    />
  );

  return (
    <QueryView query={query}>
      {(templates) => (
        <ListCard>
          {templates
            .filter(({ signerRole }) => signerRole === role)
            .map(renderTemplate)}
        </ListCard>
      )}
    </QueryView>
  );
}
