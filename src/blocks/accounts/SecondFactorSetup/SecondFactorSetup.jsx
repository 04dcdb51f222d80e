import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ProgressBar, RecoveryCodesCard, SectionHeader } from "#components";

import { AuthenticatorStep } from "./AuthenticatorStep";
import { PasswordStep } from "./PasswordStep";

const STEP_COUNT = 3;

export function SecondFactorSetup() {
  const { t } = useTranslation("accounts");
  const [{ step, setup }, setProgress] = useState({ step: 1 });
  const stepLabel = t("secondFactor.step", { step, stepCount: STEP_COUNT });

  return (
    <>
      <ProgressBar progress={step / STEP_COUNT} label={stepLabel} />
      <SectionHeader title={stepLabel} />
      {step === 1 && (
        <PasswordStep
          onStarted={(result) => setProgress({ step: 2, setup: result })}
        />
      )}
      {step === 2 && (
        <RecoveryCodesCard
          codes={setup.recoveryCodes}
          onSaved={() => setProgress({ step: 3, setup })}
        />
      )}
      {step === 3 && <AuthenticatorStep setup={setup} />}
    </>
  );
}
