import LocateFixed from "lucide-react-native/icons/locate-fixed";
import MapPin from "lucide-react-native/icons/map-pin";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import {
  Column,
  ErrorBanner,
  IconButton,
  Input,
  LocationNotice,
  useFieldProps,
} from "#components";
import {
  useCurrentPosition,
  useNearestPostcodeMutation,
  usePostcodeQuery,
} from "#hooks";
import { getErrorMessage, parsePostcode } from "#utils";

/**
 * An Input for a postcode. It shows the area's name, reports a postcode that is
 * not in the table, and can fill in the postcode nearest to the device.
 */
export function PostcodeInput({ value, error, onChange, ...inputProps }) {
  const { t } = useTranslation("search");
  const [isUsingLocation, setIsUsingLocation] = useState(false);
  const position = useCurrentPosition();
  const nearestMutation = useNearestPostcodeMutation();
  const postcode = parsePostcode(value ?? "");
  const postcodeQuery = usePostcodeQuery(postcode);

  const isLocating = position.isLocating || nearestMutation.isPending;
  // Any other failure is ignored, because a form can be saved offline.
  const isUnknown = postcodeQuery.error?.code === "unknown_postcode";

  async function fillNearestPostcode() {
    setIsUsingLocation(true);
    nearestMutation.reset();
    const point = await position.requestPosition();
    if (!point) return;
    nearestMutation.mutate(point, {
      onSuccess: (nearest) => onChange(nearest.postcode),
    });
  }

  function handleChange(text) {
    setIsUsingLocation(false);
    onChange(text);
  }

  function normaliseValue() {
    if (postcode && postcode !== value) onChange(postcode);
  }

  return (
    <Column gap="sm">
      <Input
        value={value}
        onChange={handleChange}
        onBlur={normaliseValue}
        error={isUnknown ? getErrorMessage(postcodeQuery.error) : error}
        icon={MapPin}
        iconColor="primary"
        suffix={postcodeQuery.data?.areaName}
        maxLength={20}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        trailing={
          <IconButton
            isPlain
            icon={LocateFixed}
            color="textMuted"
            label={t("postcode.useCurrentLocation")}
            isLoading={isLocating}
            onPress={fillNearestPostcode}
          />
        }
        {...inputProps}
      />
      {isUsingLocation && (
        <>
          <LocationNotice
            failure={position.failure}
            onOpenSettings={position.openSettings}
          />
          <ErrorBanner error={nearestMutation.error} />
        </>
      )}
    </Column>
  );
}

/** A PostcodeInput bound to a form. */
export function PostcodeField({ control, name, ...inputProps }) {
  const fieldProps = useFieldProps({ control, name });
  return <PostcodeInput {...fieldProps} {...inputProps} />;
}
