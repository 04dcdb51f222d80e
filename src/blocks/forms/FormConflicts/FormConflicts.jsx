import { get } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { AppText, Button, Card, Column, Row } from "#components";
import { findQuestion, formatAnswer } from "#utils";

function AnswerVersion({ label, children }) {
  return (
    <Column gap="none">
      <AppText variant="label" color="textMuted">
        {label}
      </AppText>
      <AppText selectable>{children}</AppText>
    </Column>
  );
}

/**
 * Shows each edit that cannot be saved, because someone else changed the same
 * answer or locked the form, until the user decides what to do with it.
 */
export function FormConflicts({ form, template, answers }) {
  const { t } = useTranslation("forms");
  const canEdit = form.allowedActions.includes("edit");
  const paths = canEdit ? answers.conflictPaths : answers.unsavedPaths;

  return paths.map((path) => {
    const question = findQuestion(template, path);
    return (
      <Card key={path} outline="warning">
        <Column gap="none">
          <AppText variant="subheading" headingLevel={2}>
            {t(canEdit ? "conflict.title" : "conflict.lockedTitle")}
          </AppText>
          <AppText variant="secondary" color="textMuted">
            {question.label}
          </AppText>
        </Column>
        <AnswerVersion label={t("conflict.saved")}>
          {formatAnswer(question, get(form.fields, path))}
        </AnswerVersion>
        <AnswerVersion label={t("conflict.unsaved")}>
          {formatAnswer(question, answers.getAnswer(path))}
        </AnswerVersion>
        <Row align="stretch">
          <Button
            isCompact
            isFlexible
            variant="secondary"
            label={t("conflict.discard")}
            onPress={() => answers.discardEdit(path)}
          />
          {canEdit && (
            <Button
              isCompact
              isFlexible
              variant="tonal"
              label={t("conflict.keep")}
              onPress={() => answers.keepEdit(path)}
            />
          )}
        </Row>
      </Card>
    );
  });
}
