import Hourglass from "lucide-react-native/icons/hourglass";
import { useTranslation } from "react-i18next";

import { Banner, FieldFrame, OptionList } from "#components";
import { formatDate } from "#utils";

/** Chooses among the assessment's signed recommendations. */
export function RecommendationListInput({
  context: { form, question },
  ...inputProps
}) {
  const { t } = useTranslation("forms");
  const { value, label, hint, error } = inputProps;
  const options = form.recommendationOptions
    .filter(({ formId, isCitable }) => isCitable || value.includes(formId))
    .map(({ formId, templateCode, doctorNames, signedOn, isCitable }) => ({
      value: formId,
      isDisabled: value.length >= question.maxLength && !value.includes(formId),
      label: doctorNames.join(", "),
      description: t(
        isCitable ? "recommendations.option" : "recommendations.notCitable",
        { code: templateCode, date: formatDate(signedOn) }
      ),
    }));

  if (options.length === 0) {
    return (
      <FieldFrame label={label} hint={hint} error={error}>
        <Banner icon={Hourglass} message={t("recommendations.none")} />
      </FieldFrame>
    );
  }
  return <OptionList isMultiple options={options} {...inputProps} />;
}
