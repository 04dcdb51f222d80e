import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import {
  deleteFutureRates,
  getOrganisation,
  listOrganisations,
  updateOrganisation,
} from "#services";

import { CURRENT_USER_QUERY_KEY, useCurrentUser } from "../shell";

const organisationKeys = {
  all: ["organisations"],
  list: (filters) => ["organisations", "list", filters],
  payersWithRates: ["organisations", "payersWithRates"],
  settings: ["organisations", "settings"],
};

/**
 * The whole directory, by name.
 *
 * @param {{isPayer?: boolean}} [filters]
 */
export function useOrganisationsQuery(filters = {}) {
  return useQuery({
    queryKey: organisationKeys.list(filters),
    queryFn: () => listOrganisations(filters),
    meta: { persistence: "everywhere" },
  });
}

/** Has its own key, because a list cached before verification holds no rates. */
export function usePayersWithRatesQuery() {
  return useQuery({
    queryKey: organisationKeys.payersWithRates,
    queryFn: () => listOrganisations({ isPayer: true }),
    meta: { invalidatedBy: ["claim:changed"], persistence: "everywhere" },
  });
}

export function useOrganisationSettingsQuery() {
  const [orgId] = useCurrentUser().orgIds;
  return useQuery({
    queryKey: organisationKeys.settings,
    queryFn: () => getOrganisation(orgId),
    meta: { invalidatedBy: ["user:changed"] },
  });
}

function useSettingsMutation(sendRequest) {
  const [orgId] = useCurrentUser().orgIds;
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables) => sendRequest(orgId, variables),
    onSuccess: () =>
      Promise.all(
        [organisationKeys.all, CURRENT_USER_QUERY_KEY].map((queryKey) =>
          queryClient.invalidateQueries({ queryKey })
        )
      ),
  });
}

export function useUpdateOrganisationMutation() {
  return useSettingsMutation(updateOrganisation);
}

export function useDeleteFutureRatesMutation() {
  return useSettingsMutation(deleteFutureRates);
}
