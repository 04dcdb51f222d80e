import { captureScreen, getSeededUser, test, VIEWPORTS } from "../support";

// Tables and panes have the least room at the width where the sidebar appears.
const SCREENS = [
  ["claims/inbox", "Admin", "/claims", "Submitted"],
  ["administration/members-pending", "Admin", "/members", "Registered"],
  [
    "administration/assessments",
    "Admin",
    "/organisation/assessments",
    "History",
  ],
  ["administration/audit-trail", "Admin", "/audit-trail", "Signed in"],
  ["administration/reports", "Admin", "/reports", "120+"],
  ["assessments/list", "AMHP", "/assessments", "Mark complete"],
  ["claims/list", "Doctor", "/claims", "Status history"],
  ["diary/week", "Doctor", "/diary", "Clear days for leave"],
  ["requests/list", "Doctor", "/requests", "History"],
];

for (const [name, userLabel, path, loadedText] of SCREENS) {
  test(`${name} on a small desktop`, async ({ openApp }) => {
    const page = await openApp(await getSeededUser(userLabel), path, {
      viewport: VIEWPORTS.smallDesktop,
    });
    await page.getByText(loadedText).first().waitFor();
    await captureScreen(page, name, { variantNames: ["1024"] });
  });
}
