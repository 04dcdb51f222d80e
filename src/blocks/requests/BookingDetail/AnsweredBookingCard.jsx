import { useTranslation } from "react-i18next";

import { Banner, Card, MeetingDetailsText, RequestSummary } from "#components";
import { getBookingState } from "#utils";

export function AnsweredBookingCard({ booking, now }) {
  const { t } = useTranslation("requests");
  const { status, note, details } = booking;

  return (
    <Card>
      <RequestSummary booking={booking} now={now} />
      {(status !== "accepted" || Boolean(note)) && (
        <Banner
          title={t(`states.${getBookingState(booking, now)}.description`)}
          message={note}
        />
      )}
      <MeetingDetailsText text={details?.meetingDetails} />
    </Card>
  );
}
