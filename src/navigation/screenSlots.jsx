import {
  ConnectionBanner,
  ConversationsButton,
  NotificationBell,
  OfflineBanner,
} from "#blocks";

const VISITOR_SLOTS = { banner: <OfflineBanner /> };

const ADMIN_SLOTS = {
  banner: <ConnectionBanner />,
  tabActions: <NotificationBell />,
};

const CLINICIAN_SLOTS = {
  banner: <ConnectionBanner />,
  tabActions: (
    <>
      <ConversationsButton />
      <NotificationBell />
    </>
  ),
};

const SLOTS_BY_ROLE = {
  admin: ADMIN_SLOTS,
  amhp: CLINICIAN_SLOTS,
  doctor: CLINICIAN_SLOTS,
};

/** Returns what `Screen` adds to the header of each screen of `audience`. */
export function getScreenSlots(audience) {
  return SLOTS_BY_ROLE[audience] ?? VISITOR_SLOTS;
}
