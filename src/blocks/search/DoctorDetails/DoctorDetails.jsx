import { useNavigation } from "@react-navigation/native";
import MessageSquare from "lucide-react-native/icons/message-square";
import { useTranslation } from "react-i18next";

import {
  Avatar,
  Banner,
  Button,
  CallButton,
  Card,
  DetailRow,
  DoctorSummary,
  ListCard,
  ListRow,
  Row,
  SectionHeader,
} from "#components";
import { useDoctorSearchQuery, useNow } from "#hooks";
import {
  formatAvailabilityWindow,
  formatDay,
  formatDoctorName,
  formatLongDate,
  formatPhone,
  formatTime,
  getPageItems,
} from "#utils";

/** A doctor's contact details, credentials and slots of the coming week. */
export function DoctorDetails({ doctor, criteria }) {
  const { t } = useTranslation("search");
  const navigation = useNavigation();
  const searchQuery = useDoctorSearchQuery(criteria, { isEnabled: false });

  // Only a search result has a distance.
  const match = getPageItems(searchQuery.data).find(
    ({ doctorId }) => doctorId === doctor.doctorId
  );
  const valueByLabelKey = {
    "doctor.gmcNumber": doctor.gmcNumber,
    "doctor.approvalExpiry": formatLongDate(doctor.s12ExpiryDate),
    "doctor.verifiedBy": doctor.verifyingOrgName,
    "doctor.languages": doctor.languages
      .map((language) => t(`languages.${language}`))
      .join(", "),
    "filters.gender": doctor.gender && t(`genders.${doctor.gender}`),
  };

  return (
    <>
      <Card>
        <DoctorSummary
          doctor={{ ...match, ...doctor }}
          leading={<Avatar name={doctor.name} size={56} />}
        />
        <Row>
          <CallButton
            isFlexible
            name={formatDoctorName(doctor.name)}
            phone={doctor.phones[0]}
          />
          <Button
            isFlexible
            variant="secondary"
            icon={MessageSquare}
            label={t("doctor.message")}
            onPress={() =>
              navigation.navigate("DirectMessages", { userId: doctor.doctorId })
            }
          />
        </Row>
      </Card>

      <SectionHeader title={t("doctor.details")} />
      <Card>
        {Object.entries(valueByLabelKey)
          .filter(([, value]) => value)
          .map(([labelKey, value]) => (
            <DetailRow key={labelKey} label={t(labelKey)} value={value} />
          ))}
      </Card>
      <PhoneNumbers doctor={doctor} />

      <SectionHeader title={t("doctor.upcomingSlots")} />
      <UpcomingSlots slots={doctor.upcomingSlots} />
    </>
  );
}

function PhoneNumbers({ doctor }) {
  const { t } = useTranslation("search");

  return (
    <ListCard>
      {doctor.phones.map((phone) => (
        <ListRow
          key={phone}
          title={formatPhone(phone)}
          subtitle={doctor.acceptsCallsWithoutSlot && t("doctor.acceptsCalls")}
          trailing={
            <CallButton isIconOnly name={formatPhone(phone)} phone={phone} />
          }
        />
      ))}
    </ListCard>
  );
}

function UpcomingSlots({ slots }) {
  const { t } = useTranslation("search");
  const now = useNow();

  if (slots.length === 0) return <Banner message={t("doctor.noSlots")} />;
  return (
    <Card>
      {slots.map(({ start, end }) => {
        const isActive = Date.parse(start) <= now;
        return (
          <DetailRow
            key={`${start} ${end}`}
            isTabular
            label={isActive ? t("when.now") : formatDay(start)}
            value={
              isActive
                ? t("doctor.until", { time: formatTime(end) })
                : formatAvailabilityWindow(start, end)
            }
          />
        );
      })}
    </Card>
  );
}
