import ReceiptPoundSterling from "lucide-react-native/icons/receipt-pound-sterling";
import Settings from "lucide-react-native/icons/settings";

import { useClaimsToReviewCount } from "#hooks";
import {
  ClaimInboxScreen,
  ClaimScreen,
  DoctorClaimsScreen,
  EditClaimScreen,
  NewClaimScreen,
  OrganisationSettingsScreen,
} from "#screens";
import { isPayingOrganisation } from "#utils";

export const claimsRoutes = [
  {
    name: "Claims",
    path: "/claims",
    component: DoctorClaimsScreen,
    titleKey: "claims:title",
    audiences: ["doctor"],
    tab: { icon: ReceiptPoundSterling },
  },
  {
    name: "Claims",
    path: "/claims",
    component: ClaimInboxScreen,
    titleKey: "claims:title",
    audiences: ["admin"],
    isAvailable: (user) => user.organisations.some(isPayingOrganisation),
    tab: { icon: ReceiptPoundSterling, useBadgeCount: useClaimsToReviewCount },
  },
  {
    name: "Claim",
    path: "/claims/:claimId",
    component: ClaimScreen,
    titleKey: "claims:detail.title",
    audiences: ["doctor", "admin"],
  },
  {
    name: "EditClaim",
    path: "/claims/:claimId/edit",
    component: EditClaimScreen,
    titleKey: "claims:editor.editTitle",
    audiences: ["doctor"],
  },
  {
    name: "NewClaim",
    path: "/assessments/:assessmentId/claim",
    component: NewClaimScreen,
    titleKey: "claims:editor.newTitle",
    audiences: ["doctor"],
  },
  {
    name: "Settings",
    path: "/settings",
    component: OrganisationSettingsScreen,
    titleKey: "claims:settings.title",
    audiences: ["admin"],
    tab: { icon: Settings },
  },
];
