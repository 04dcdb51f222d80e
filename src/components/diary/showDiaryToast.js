import { i18n } from "#locales";

import { showToast } from "../feedback/ToastHost";

/** Confirms a diary write with `messageKey`, or warns that it is still queued. */
export function showDiaryToast({ isQueued }, messageKey) {
  if (isQueued) {
    showToast(i18n.t("diary:queued"), "warning");
  } else {
    showToast(i18n.t(`diary:${messageKey}`));
  }
}
