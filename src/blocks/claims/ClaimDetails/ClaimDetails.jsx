import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import {
  AppText,
  Button,
  Card,
  ClaimAmounts,
  ClaimHistory,
  Divider,
} from "#components";

import { ReceiptRow } from "../ReceiptRow";
import { ClaimHeader } from "./ClaimHeader";
import { ClaimNotices } from "./ClaimNotices";
import { ClaimParticulars } from "./ClaimParticulars";

/**
 * A claim, read-only, for its doctor or its payer.
 *
 * @param {{Section?: React.ComponentType}} props `Section` frames each part.
 */
export function ClaimDetails({ claim, Section = Card }) {
  const { t } = useTranslation("claims");
  const navigation = useNavigation();
  const openActivity = () =>
    navigation.navigate("History", { entity: "claim", entityId: claim.id });

  return (
    <>
      <Section>
        <ClaimHeader claim={claim} />
        <Divider />
        <ClaimAmounts claim={claim} />
        <ClaimNotices claim={claim} />
        {claim.attachments.map((receipt) => (
          <ReceiptRow key={receipt.id} claimId={claim.id} receipt={receipt} />
        ))}
      </Section>
      <Section>
        <ClaimParticulars claim={claim} />
      </Section>
      {claim.history.length > 0 && (
        <Section>
          <AppText variant="subheading" headingLevel={2}>
            {t("history.title")}
          </AppText>
          <ClaimHistory history={claim.history} />
          <Button
            isCompact
            variant="secondary"
            label={t("history.full")}
            onPress={openActivity}
          />
        </Section>
      )}
    </>
  );
}
