import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ClaimPane, DoctorClaimList, ExportClaimsButton } from "#blocks";
import { Screen, SplitView } from "#components";
import { useIsWideLayout } from "#styles";

const LIST_WIDTH = 420;

export function DoctorClaimsScreen({ navigation }) {
  const { t } = useTranslation("claims");
  const isWideLayout = useIsWideLayout();
  const [openClaimId, setOpenClaimId] = useState(null);

  function openClaim({ id: claimId, status }) {
    if (status === "draft") navigation.navigate("EditClaim", { claimId });
    else if (isWideLayout) setOpenClaimId(claimId);
    else navigation.navigate("Claim", { claimId });
  }

  const list = (
    <DoctorClaimList
      selectedId={isWideLayout ? openClaimId : null}
      onOpenClaim={openClaim}
      onStartClaim={(assessmentId) =>
        navigation.navigate("NewClaim", { assessmentId })
      }
    />
  );

  return (
    <Screen
      title={t("title")}
      width="wide"
      isScrollable={false}
      actions={<ExportClaimsButton />}
    >
      {isWideLayout ? (
        <SplitView
          list={list}
          listWidth={LIST_WIDTH}
          detail={<ClaimPane claimId={openClaimId} />}
        />
      ) : (
        list
      )}
    </Screen>
  );
}
