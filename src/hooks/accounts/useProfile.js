import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { buildUpdateProfileRequest, getProfile } from "#services";
import { isProfileFormField } from "#utils";

import {
  CURRENT_USER_QUERY_KEY,
  useOutboxMutation,
  useOutboxOverlay,
  useSession,
} from "../shell";
import { ACCOUNT_QUERY_KEY } from "./useAccountMutation";

export const PROFILE_ENTITY = "profile";
const PROFILE_QUERY_KEY = [...ACCOUNT_QUERY_KEY, PROFILE_ENTITY];

/** `data` includes the queued edits, and then has a `syncStatus`. */
export function useProfileQuery() {
  const query = useQuery({
    queryKey: PROFILE_QUERY_KEY,
    queryFn: getProfile,
    meta: { invalidatedBy: ["user:changed"], persistence: "everywhere" },
  });
  const [data] = useOutboxOverlay(PROFILE_ENTITY, query.data && [query.data]);
  return { ...query, data };
}

/** @param {string} [replacesItemId] The failed outbox item that this corrects. */
export function useUpdateProfileMutation(replacesItemId) {
  const { t } = useTranslation("accounts");
  const { userId } = useSession();

  return useOutboxMutation((changes) => {
    const fieldNames = Object.keys(changes);
    return {
      entity: PROFILE_ENTITY,
      operation: "update",
      records: [{ id: userId, ...changes }],
      request: buildUpdateProfileRequest(changes),
      title: t("editProfile.outboxTitle"),
      subtitle: fieldNames.map((name) => t(`fields.${name}`)).join(", "),
      queryKeys: [PROFILE_QUERY_KEY, CURRENT_USER_QUERY_KEY],
      editRoute: fieldNames.every(isProfileFormField)
        ? { name: "EditProfile" }
        : undefined,
      replacesItemId,
    };
  });
}
