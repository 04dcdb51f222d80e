import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { AppText, Button, Column, QueryView, Row } from "#components";
import { useFormQuery } from "#hooks";

import { FormExportButtons } from "../FormExportButtons";
import { FormMenuButton } from "../FormMenuButton";
import { FormRecord } from "../FormRecord";

export function FormPane({ formId, onOpenForm }) {
  const { t } = useTranslation("forms");
  const query = useFormQuery(formId);
  return (
    <QueryView query={query}>
      {(form) => (
        <Column isFlexible>
          <Row>
            <Column gap="none" isFlexible>
              <AppText variant="heading" headingLevel={2}>
                {t("formTitle", { code: form.templateCode })}
              </AppText>
              <AppText variant="secondary" color="textMuted">
                {form.title}
              </AppText>
            </Column>
            {form.checks.length > 0 && (
              <Button
                isCompact
                label={t(
                  form.allowedActions.includes("edit")
                    ? "list.continue"
                    : "steps.check"
                )}
                onPress={() => onOpenForm(form.id)}
              />
            )}
            <FormMenuButton form={form} onOpenForm={onOpenForm} />
          </Row>
          <ScrollView tabIndex={0}>
            <FormRecord form={form} onOpenForm={onOpenForm} />
          </ScrollView>
          {form.status === "signed" && <FormExportButtons form={form} />}
        </Column>
      )}
    </QueryView>
  );
}
