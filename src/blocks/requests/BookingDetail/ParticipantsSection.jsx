import { useTranslation } from "react-i18next";

import {
  Avatar,
  CallButton,
  ListCard,
  ListRow,
  SectionHeader,
} from "#components";
import { formatPhone, formatUserName, joinDetails } from "#utils";

export function ParticipantsSection({ booking }) {
  const { t } = useTranslation("requests");
  const participants = [
    {
      id: booking.amhpId,
      role: "amhp",
      name: booking.amhpName,
      phones: booking.amhpPhones,
    },
    ...booking.details.otherDoctors.map((doctor) => ({
      ...doctor,
      role: "doctor",
    })),
  ];

  return (
    <>
      <SectionHeader
        title={t("booking.participants", { reference: booking.reference })}
      />
      <ListCard>
        {participants.map(({ id, role, name, phones: [phone] }) => (
          <ListRow
            key={id}
            leading={<Avatar name={name} />}
            title={formatUserName({ name, role })}
            subtitle={joinDetails(
              t(`roles.${role}`),
              phone && formatPhone(phone)
            )}
            trailing={
              <CallButton
                isIconOnly
                name={formatUserName({ name, role })}
                phone={phone}
              />
            }
          />
        ))}
      </ListCard>
    </>
  );
}
