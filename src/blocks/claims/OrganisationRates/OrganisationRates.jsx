import PoundSterling from "lucide-react-native/icons/pound-sterling";
import { useTranslation } from "react-i18next";

import { Button, Card, EmptyState, SectionHeader } from "#components";
import { useDisclosure } from "#hooks";
import { RatesSheet } from "#sheets";
import { findEffectiveRates } from "#utils";

import { RateScheduleCard } from "./RateScheduleCard";

/** A payer's current, scheduled and earlier rates. `schedules` are latest first. */
export function OrganisationRates({ schedules }) {
  const { t } = useTranslation("claims");
  const firstRatesSheet = useDisclosure();
  const current = findEffectiveRates(schedules);
  const currentIndex = schedules.indexOf(current);
  const earlierSchedules = schedules.slice(currentIndex + 1);
  const renderCards = (items, period) =>
    items.map((rates) => (
      <RateScheduleCard
        key={rates.effectiveFrom}
        rates={rates}
        period={period}
      />
    ));

  return (
    <>
      <SectionHeader title={t("rates.title")} />
      {current ? (
        <RateScheduleCard rates={current} period="current" />
      ) : (
        <Card>
          <EmptyState
            icon={PoundSterling}
            title={t("rates.emptyTitle")}
            description={t("rates.emptyDescription")}
          >
            <Button label={t("rates.set")} onPress={firstRatesSheet.open} />
          </EmptyState>
        </Card>
      )}
      {renderCards(schedules.slice(0, currentIndex).reverse(), "scheduled")}
      {earlierSchedules.length > 0 && (
        <SectionHeader title={t("rates.earlierTitle")} />
      )}
      {renderCards(earlierSchedules, "earlier")}
      {firstRatesSheet.isOpen && <RatesSheet onClose={firstRatesSheet.close} />}
    </>
  );
}
