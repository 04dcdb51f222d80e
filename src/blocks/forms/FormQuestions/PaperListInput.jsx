import Plus from "lucide-react-native/icons/plus";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import {
  AppText,
  Button,
  Column,
  ConfirmSheet,
  Divider,
  FieldFrame,
  IconButton,
  Row,
} from "#components";

/** Adds and removes paper recommendations. `renderItem` renders the questions. */
export function PaperListInput({ question, value, onChange, renderItem }) {
  const { t } = useTranslation("forms");
  const [indexToRemove, setIndexToRemove] = useState(null);

  function renderRecommendation(item, index) {
    const label = t("paper.item", { number: index + 1 });
    const replaceItem = (replacement) =>
      onChange(value.map((other) => (other === item ? replacement : other)));
    return (
      <Column key={index} gap="lg" role="group" aria-label={label}>
        <Divider />
        <Row>
          <Column isFlexible>
            <AppText variant="subheading" headingLevel={2}>
              {label}
            </AppText>
          </Column>
          <IconButton
            icon={Trash}
            color="danger"
            label={t("answers.removeItem", { label })}
            onPress={() => setIndexToRemove(index)}
          />
        </Row>
        {renderItem(item, index, replaceItem)}
      </Column>
    );
  }

  return (
    <FieldFrame label={question.label} hint={question.hint}>
      <Column gap="lg">
        {value.map(renderRecommendation)}
        {value.length < question.maxLength && (
          <Button
            isCompact
            variant="tonal"
            icon={Plus}
            label={t("paper.add")}
            onPress={() => onChange([...value, {}])}
          />
        )}
        {value.length > 0 && <Divider />}
      </Column>
      <ConfirmSheet
        isOpen={indexToRemove !== null}
        isDestructive
        title={t("paper.removeTitle")}
        description={t("paper.removeDescription")}
        confirmLabel={t("paper.remove")}
        onConfirm={() =>
          onChange(value.filter((item, index) => index !== indexToRemove))
        }
        onClose={() => setIndexToRemove(null)}
      />
    </FieldFrame>
  );
}
