import Ban from "lucide-react-native/icons/ban";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import Hourglass from "lucide-react-native/icons/hourglass";
import Lock from "lucide-react-native/icons/lock";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";

import { Banner } from "#components";
import { formatLongDate } from "#utils";

const BANNER_PROPS = {
  signed: { tone: "success", icon: Lock },
  replaced: { tone: "warning", icon: TriangleAlert },
  citesReplaced: { tone: "warning", icon: TriangleAlert },
  void: { tone: "danger", icon: Ban },
  unsigned: { tone: "accent", icon: Hourglass },
};

function getNoticeName(form) {
  if (form.status === "void") return "void";
  if (form.status !== "signed") return "unsigned";
  if (form.supersededAt) return "replaced";
  const citesReplaced = form.recommendationOptions.some(
    ({ formId, isCitable }) =>
      !isCitable && form.fields.recommendationFormIds.includes(formId)
  );
  return citesReplaced ? "citesReplaced" : "signed";
}

export function FormStatusNotice({ form }) {
  const { t } = useTranslation("forms");
  const name = getNoticeName(form);
  return (
    <>
      <Banner
        title={t(`record.${name}.title`)}
        message={t(`record.${name}.message`)}
        {...BANNER_PROPS[name]}
      />
      {name === "signed" && Boolean(form.admitBy) && (
        <Banner
          tone="primary"
          icon={CalendarClock}
          title={t("record.admitBy", { date: formatLongDate(form.admitBy) })}
        />
      )}
    </>
  );
}
