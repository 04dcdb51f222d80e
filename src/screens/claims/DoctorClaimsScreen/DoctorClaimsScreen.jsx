import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ClaimPane, DoctorClaimList, ExportClaimsButton } from "#blocks";
import { Screen, SplitView } from "#components";
import { useDoctorClaims } from "#hooks";
import { useIsWideLayout } from "#styles";

const LIST_WIDTH = 400;

export function DoctorClaimsScreen({ navigation }) {
  const { t } = useTranslation("claims");
  const isWideLayout = useIsWideLayout();
  const { claims } = useDoctorClaims();
  const [chosenClaimId, setChosenClaimId] = useState(null);
  const openClaimId =
    chosenClaimId ?? claims.find(({ status }) => status !== "draft")?.id;

  function openClaim({ id: claimId, status }) {
    if (status === "draft") navigation.navigate("EditClaim", { claimId });
    else if (isWideLayout) setChosenClaimId(claimId);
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
