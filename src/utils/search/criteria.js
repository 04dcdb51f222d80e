import Joi from "joi";

import { i18n } from "#locales";

import { fieldSchemas, withMessage } from "../fieldSchemas";
import { formatDayAndTime } from "../time";

export const MAX_SELECTED_DOCTORS = 5;
export const DEFAULT_RADIUS_MILES = 10;
export const EMPTY_SEARCH_FILTERS = {
  expertise: [],
  language: null,
  gender: null,
};

export const searchRadiusSchema = Joi.object({
  radiusMiles: withMessage(
    Joi.number().min(1).max(50).precision(1).required(),
    "search:radius.error"
  ),
});

export const searchTimeSchema = Joi.object({
  date: fieldSchemas.date,
  time: fieldSchemas.time,
});

/** Lists each chosen filter with the change of criteria that removes it. */
export function listSearchFilters({ expertise, language, gender }) {
  return [
    ...expertise.map((value) => ({
      labelKey: `expertise.${value}`,
      removal: { expertise: expertise.filter((other) => other !== value) },
    })),
    language && {
      labelKey: `languages.${language}`,
      removal: { language: null },
    },
    gender && { labelKey: `genders.${gender}`, removal: { gender: null } },
  ].filter(Boolean);
}

/** "Now" or "Tomorrow 10:00" */
export function formatSearchTime({ scheduledAt }) {
  return scheduledAt
    ? formatDayAndTime(scheduledAt)
    : i18n.t("search:when.now");
}
