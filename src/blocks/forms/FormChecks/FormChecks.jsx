import { Fragment } from "react";
import { useTranslation } from "react-i18next";

import { AppText, Button, Card, Divider, SectionHeader } from "#components";

import { CheckRow } from "./CheckRow";

function CheckRows({ checks, renderAction }) {
  return checks.map((check, index) => (
    <Fragment key={`${check.code} ${check.field}`}>
      {index > 0 && <Divider />}
      <CheckRow check={check} />
      {renderAction?.(check)}
    </Fragment>
  ));
}

/** The statutory checks: what to fix, and how, then those that passed. */
export function FormChecks({ form, onApplyFix, onOpenField }) {
  const { t } = useTranslation("forms");
  const canEdit = form.allowedActions.includes("edit");
  const getChecks = (status) =>
    form.checks.filter((check) => check.status === status);

  function renderAction({ status, title, field, fix }) {
    if (!canEdit || !field) return null;
    return fix ? (
      <Button
        isCompact
        variant="danger"
        label={fix.label}
        onPress={() => onApplyFix(field, fix.value)}
      />
    ) : (
      <Button
        isCompact
        variant={status === "failed" ? "danger" : "secondary"}
        label={t("checks.openField")}
        aria-label={t("checks.openFieldLabel", { title })}
        onPress={() => onOpenField(field)}
      />
    );
  }

  function renderProblems(status, outline) {
    const checks = getChecks(status);
    return (
      checks.length > 0 && (
        <Card outline={outline}>
          <AppText variant="subheading" headingLevel={2}>
            {t(`checks.${status}`, { count: checks.length })}
          </AppText>
          <CheckRows checks={checks} renderAction={renderAction} />
        </Card>
      )
    );
  }

  function renderSection(status) {
    const checks = getChecks(status);
    return (
      checks.length > 0 && (
        <>
          <SectionHeader title={t(`checks.${status}`)} />
          <Card>
            <CheckRows checks={checks} />
          </Card>
        </>
      )
    );
  }

  return (
    <>
      {renderProblems("failed", "danger")}
      {renderProblems("warning", "warning")}
      {renderSection("passed")}
      {renderSection("pending")}
    </>
  );
}
