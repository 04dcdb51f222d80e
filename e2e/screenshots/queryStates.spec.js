/** The loading, error and offline states of screens that need no data for them. */
import {
  captureQueryStates,
  createOrganisation,
  createUser,
  test,
} from "../support";

const ID = "00000000-0000-4000-8000-000000000000";

const SCREENS = [
  {
    name: "accounts/edit-profile",
    path: "/profile/edit",
    apiPath: "/me/profile",
  },
  {
    name: "accounts/email-preferences",
    path: "/profile/emails",
    apiPath: "/me/profile",
  },
  {
    name: "accounts/edit-application",
    path: "/waiting/details",
    apiPath: "/me/application",
    user: { status: "pending" },
  },
  {
    name: "accounts/accept-invitation",
    path: `/accept-invitation?token=${ID}`,
    apiPath: "/auth/preview-invitation",
  },
  {
    name: "administration/history",
    path: `/history/claim/${ID}`,
    apiPath: "/audit-entries",
  },
  {
    name: "claims/editor",
    path: `/assessments/${ID}/claim`,
    apiPath: "/claims",
  },
  {
    name: "forms/assessment-list",
    path: `/assessments/${ID}/forms`,
    apiPath: "/forms",
  },
  {
    name: "messages/thread",
    path: `/assessments/${ID}/messages`,
    apiPath: `/assessments/${ID}`,
  },
];

for (const { name, user: userFields, ...target } of SCREENS) {
  test(`${name} states`, async ({ openApp }) => {
    const user = await createUser(await createOrganisation(), {
      role: "doctor",
      name: "Asha Verma",
      ...userFields,
    });
    const page = await openApp(user, "about:blank");
    await captureQueryStates(page, name, target);
  });
}
