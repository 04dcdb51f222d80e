import Phone from "lucide-react-native/icons/phone";
import { useTranslation } from "react-i18next";

import {
  Avatar,
  CallButton,
  Column,
  IconButton,
  ListRow,
  Sheet,
} from "#components";
import { useDisclosure } from "#hooks";
import { formatUserName } from "#utils";

/** Calls a conversation's only recipient, or offers a choice among several. */
export function CallRecipientsButton({ recipients }) {
  const { t } = useTranslation("messages");
  const sheet = useDisclosure();
  if (recipients.length === 0) return null;
  if (recipients.length === 1)
    return <RecipientCallButton recipient={recipients[0]} />;

  return (
    <>
      <IconButton icon={Phone} label={t("callSomeone")} onPress={sheet.open} />
      <Sheet title={t("callSomeone")} {...sheet.sheetProps}>
        <Column gap="none">
          {recipients.map((recipient) => (
            <ListRow
              key={recipient.id}
              leading={<Avatar name={recipient.name} />}
              title={formatUserName(recipient)}
              subtitle={t(`roles.${recipient.role}`)}
              trailing={<RecipientCallButton recipient={recipient} />}
            />
          ))}
        </Column>
      </Sheet>
    </>
  );
}

function RecipientCallButton({ recipient }) {
  return (
    <CallButton
      isIconOnly
      name={formatUserName(recipient)}
      phone={recipient.phones[0]}
    />
  );
}
