import LifeBuoy from "lucide-react-native/icons/life-buoy";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import ShieldOff from "lucide-react-native/icons/shield-off";
import { useTranslation } from "react-i18next";

import { ListCard, ListRow, OutcomeCard, RecoveryCodesCard } from "#components";
import {
  useCurrentUser,
  useDisableSecondFactorMutation,
  useDisclosure,
  useRegenerateRecoveryCodesMutation,
  useSecondFactorStatusQuery,
} from "#hooks";
import { PasswordCheckSheet } from "#sheets";

/** The actions on a second factor that is enabled. */
export function SecondFactorSettings() {
  const { t } = useTranslation("accounts", { keyPrefix: "secondFactor" });
  const { isSecondFactorRequired } = useCurrentUser();
  const { data: status } = useSecondFactorStatusQuery();
  const regenerateCodes = useRegenerateRecoveryCodesMutation();
  const disableSecondFactor = useDisableSecondFactorMutation();

  if (regenerateCodes.isSuccess) {
    return (
      <RecoveryCodesCard
        codes={regenerateCodes.data.recoveryCodes}
        onSaved={regenerateCodes.reset}
      />
    );
  }

  return (
    <>
      <OutcomeCard
        icon={ShieldCheck}
        tone="success"
        title={t("enabledTitle")}
        description={t("enabledDescription")}
      />
      <ListCard>
        <ProtectedActionRow
          action="regenerate"
          icon={LifeBuoy}
          subtitle={
            status &&
            t("regenerate.remaining", { count: status.recoveryCodeCount })
          }
          onConfirm={regenerateCodes.mutateAsync}
        />
        <ProtectedActionRow
          isDestructive
          action={isSecondFactorRequired ? "replace" : "disable"}
          icon={ShieldOff}
          onConfirm={disableSecondFactor.mutateAsync}
        />
      </ListCard>
    </>
  );
}

function ProtectedActionRow({ action, isDestructive, onConfirm, ...rowProps }) {
  const { t } = useTranslation("accounts", {
    keyPrefix: `secondFactor.${action}`,
  });
  const sheet = useDisclosure();

  return (
    <>
      <ListRow title={t("title")} onPress={sheet.open} {...rowProps} />
      {sheet.isOpen && (
        <PasswordCheckSheet
          title={t("title")}
          description={t("description")}
          submitLabel={t("submit")}
          isDestructive={isDestructive}
          onConfirm={onConfirm}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
