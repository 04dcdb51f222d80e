import {
  getProfileChanges,
  getProfileFormValues,
  PROFILE_SCHEMA_BY_ROLE,
} from "#utils";

import { useValidatedForm } from "../common";
import { useOutboxItems } from "../shell";
import { PROFILE_ENTITY, useUpdateProfileMutation } from "./useProfile";

/**
 * The profile form. It sends only the edited fields, so that a queued write
 * cannot undo what another device changed meanwhile.
 *
 * @param {object} options
 * @param {string} [options.outboxItemId] The failed write being corrected.
 * @param {(result: {isQueued: boolean}) => void} options.onSaved
 */
export function useProfileForm({ profile, outboxItemId, onSaved }) {
  const queuedItems = useOutboxItems({ entity: PROFILE_ENTITY });
  const failedItem = queuedItems.find(({ id }) => id === outboxItemId);
  const mutation = useUpdateProfileMutation(failedItem?.id);

  const form = useValidatedForm({
    schema: PROFILE_SCHEMA_BY_ROLE[profile.role],
    defaultValues: getProfileFormValues(
      profile,
      queuedItems.map(({ request }) => request.data)
    ),
    onSubmit: saveValues,
  });
  const { dirtyFields } = form.formState;

  async function saveValues(values) {
    const fieldNames = Object.keys({
      ...failedItem?.request.data,
      ...dirtyFields,
    });
    onSaved(
      fieldNames.length === 0
        ? { isQueued: false }
        : await mutation.mutateAsync(getProfileChanges(values, fieldNames))
    );
  }

  return form;
}
