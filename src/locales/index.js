import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import accounts from "./en/accounts.json";
import administration from "./en/administration.json";
import assessments from "./en/assessments.json";
import claims from "./en/claims.json";
import common from "./en/common.json";
import device from "./en/device.json";
import diary from "./en/diary.json";
import forms from "./en/forms.json";
import messages from "./en/messages.json";
import notifications from "./en/notifications.json";
import requests from "./en/requests.json";
import search from "./en/search.json";
import shell from "./en/shell.json";

const en = {
  accounts,
  administration,
  assessments,
  claims,
  common,
  device,
  diary,
  forms,
  messages,
  notifications,
  requests,
  search,
  shell,
};

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: "en",
  resources: { en },
  ns: Object.keys(en),
  defaultNS: "common",
  fallbackNS: "common",
  initAsync: false,
  // React escapes text itself.
  interpolation: { escapeValue: false },
});
