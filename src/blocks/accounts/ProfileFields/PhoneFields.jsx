import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, PhoneField } from "#components";

/** Shows the numbers that are filled in, and reveals the others on request. */
export function PhoneFields({ form, isOptional }) {
  const { t } = useTranslation("accounts");
  const { phones } = form.formState.defaultValues;
  const [addedCount, setAddedCount] = useState(0);
  const initialCount = Math.max(phones.filter(Boolean).length, 1);
  const visibleCount = initialCount + addedCount;

  return (
    <>
      {phones.slice(0, visibleCount).map((_, index) => (
        <PhoneField
          key={index}
          control={form.control}
          name={`phones.${index}`}
          label={t(`editProfile.phoneLabels.${index}`)}
          isOptional={isOptional || index > 0}
          autoFocus={index >= initialCount}
        />
      ))}
      {visibleCount < phones.length && (
        <Button
          isCompact
          variant="secondary"
          icon={Plus}
          label={t("editProfile.addPhone")}
          onPress={() => setAddedCount(addedCount + 1)}
        />
      )}
    </>
  );
}
