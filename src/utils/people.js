import { i18n } from "#locales";

export function formatDoctorName(name) {
  return i18n.t("doctorName", { name });
}

export function formatUserName({ name, role }) {
  return role === "doctor" ? formatDoctorName(name) : name;
}

/** Returns the first letters of the first and last words of `name`. */
export function getNameInitials(name) {
  const [first, ...others] = name.split(" ").map(([letter]) => letter);
  return [first, others.at(-1)].join("").toUpperCase();
}

/** Formats a UK number in E.164 as "07700 900123" or "020 7946 0000". */
export function formatPhone(phone) {
  return phone
    .replace(/^\+44(2\d)(\d{4})(\d{4})$/, "0$1 $2 $3")
    .replace(/^\+44(11\d|1\d1|[38]\d\d)(\d{3})(\d{4})$/, "0$1 $2 $3")
    .replace(/^\+44(\d{4})(\d+)$/, "0$1 $2");
}

/** @param {"expertise" | "languages" | "genders" | "roles"} listName */
export function getChoiceOptions(listName) {
  const labelByValue = i18n.t(listName, { returnObjects: true });
  return Object.entries(labelByValue).map(([value, label]) => ({
    value,
    label,
  }));
}
