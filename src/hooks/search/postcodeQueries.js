import { keepPreviousData, useMutation, useQuery } from "@tanstack/react-query";

import { lookUpPostcode, searchSettlements } from "#services";

const postcodeKeys = {
  detail: (postcode) => ["postcodes", postcode],
  settlements: (bounds) => ["settlements", bounds],
};

/** @param {string | null} postcode A normalised postcode. */
export function usePostcodeQuery(postcode) {
  return useQuery({
    queryKey: postcodeKeys.detail(postcode),
    queryFn: () => lookUpPostcode({ postcode }),
    enabled: Boolean(postcode),
    staleTime: Infinity,
  });
}

/** Finds the postcode nearest to `{ lat, lng }`. */
export function useNearestPostcodeMutation() {
  return useMutation({ mutationFn: lookUpPostcode });
}

export function useSettlementsQuery(bounds) {
  return useQuery({
    queryKey: postcodeKeys.settlements(bounds),
    queryFn: () => searchSettlements(bounds),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
  });
}
