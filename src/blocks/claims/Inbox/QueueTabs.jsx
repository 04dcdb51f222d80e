import { useTranslation } from "react-i18next";

import { SegmentedControl } from "#components";
import { INBOX_QUEUES } from "#utils";

export function QueueTabs({ inbox, isStretched }) {
  const { t } = useTranslation("claims");
  return (
    <SegmentedControl
      label={t("inbox.queue")}
      isStretched={isStretched}
      options={INBOX_QUEUES.map((value) => ({
        value,
        label: t(`inbox.queues.${value}`),
      }))}
      value={inbox.queue}
      onChange={inbox.selectQueue}
    />
  );
}
