import { useNavigation } from "@react-navigation/native";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Unlink from "lucide-react-native/icons/unlink";
import { useTranslation } from "react-i18next";

import { Button, OutcomeCard } from "#components";

/**
 * The result of an emailed link, with a button to the user's first screen.
 *
 * @param {object} props
 * @param {string} props.keyPrefix The link's section of the locale file.
 * @param {"accepted" | "invalid"} props.linkState
 */
export function LinkOutcome({ keyPrefix, linkState }) {
  const { t } = useTranslation("accounts");
  const navigation = useNavigation();
  const cardProps =
    linkState === "accepted"
      ? {
          icon: CircleCheck,
          tone: "success",
          title: t(`${keyPrefix}.doneTitle`),
          description: t(`${keyPrefix}.doneDescription`),
        }
      : {
          icon: Unlink,
          tone: "warning",
          title: t("invalidLinkTitle"),
          description: t(`${keyPrefix}.invalidLink`),
        };

  return (
    <OutcomeCard {...cardProps}>
      <Button label={t("continue")} onPress={() => navigation.popToTop()} />
    </OutcomeCard>
  );
}
