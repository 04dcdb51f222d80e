import ChevronRight from "lucide-react-native/icons/chevron-right";
import { Fragment } from "react";
import { useTranslation } from "react-i18next";

import {
  AppText,
  Button,
  Card,
  Divider,
  Icon,
  SectionHeader,
  Touchable,
} from "#components";

import { CheckRow } from "./CheckRow";

function CheckRows({ checks, renderCheck }) {
  return checks.map((check, index) => (
    <Fragment key={`${check.code} ${check.field}`}>
      {index > 0 && <Divider />}
      {renderCheck ? renderCheck(check) : <CheckRow check={check} />}
    </Fragment>
  ));
}

/** The statutory checks: what to fix, and how, then those that passed. */
export function FormChecks({ form, onApplyFix, onOpenField }) {
  const { t } = useTranslation("forms");
  const canEdit = form.allowedActions.includes("edit");
  const getChecks = (status) =>
    form.checks.filter((check) => check.status === status);

  function renderProblem(check) {
    const { title, detail, field, fix } = check;
    if (!canEdit || !field) return <CheckRow check={check} />;
    return fix ? (
      <>
        <CheckRow check={check} />
        <Button
          isCompact
          variant="danger"
          label={fix.label}
          onPress={() => onApplyFix(field, fix.value)}
        />
      </>
    ) : (
      <Touchable
        aria-label={t("checks.openFieldLabel", { title, detail })}
        onPress={() => onOpenField(field)}
      >
        <CheckRow check={check} trailing={<Icon icon={ChevronRight} />} />
      </Touchable>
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
          <CheckRows checks={checks} renderCheck={renderProblem} />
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
