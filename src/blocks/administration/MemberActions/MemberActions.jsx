import Ban from "lucide-react-native/icons/ban";
import KeyRound from "lucide-react-native/icons/key-round";
import UserCheck from "lucide-react-native/icons/user-check";
import UserMinus from "lucide-react-native/icons/user-minus";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, Column } from "#components";
import { useCurrentUser } from "#hooks";
import { MemberConfirmSheet, MemberReasonSheet } from "#sheets";
import { listMemberActions } from "#utils";

const BUTTON_PROPS_BY_ACTION = {
  reinstate: { icon: UserCheck, variant: "tonal" },
  resetSecondFactor: { icon: KeyRound, variant: "secondary" },
  suspend: { icon: Ban, variant: "dangerOutline" },
  remove: { icon: UserMinus, variant: "dangerOutline" },
};

/** The buttons that change a member's access. */
export function MemberActions({ member, onRemoved }) {
  const { t } = useTranslation("administration");
  const [openAction, setOpenAction] = useState(null);
  const isOwnAccount = useCurrentUser().id === member.id;
  const actions = isOwnAccount ? [] : listMemberActions(member);
  const ActionSheet =
    openAction === "suspend" ? MemberReasonSheet : MemberConfirmSheet;

  if (actions.length === 0) return null;
  return (
    <Column gap="sm">
      {actions.map((action) => (
        <Button
          key={action}
          isCompact
          label={t(`${action}.action`)}
          onPress={() => setOpenAction(action)}
          {...BUTTON_PROPS_BY_ACTION[action]}
        />
      ))}
      {openAction && (
        <ActionSheet
          action={openAction}
          member={member}
          onRemoved={onRemoved}
          onClose={() => setOpenAction(null)}
        />
      )}
    </Column>
  );
}
