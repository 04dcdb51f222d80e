import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import {
  Button,
  ChipGroupField,
  DateField,
  Row,
  SelectField,
  Sheet,
} from "#components";
import { useValidatedForm } from "#hooks";
import { EMPTY_INBOX_FILTERS, inboxFiltersSchema } from "#utils";

const SORT_FIELDS = ["submittedAt", "assessedAt", "totalPence", "doctorName"];
const DATE_FIELDS = ["assessedFrom", "assessedTo", "paidFrom", "paidTo"];

/** Changes the filters and the order of `inbox`, a result of useClaimInbox. */
export function InboxFiltersSheet({ inbox, onClose }) {
  const { t } = useTranslation("claims");

  function applyView(view) {
    inbox.updateView(view);
    onClose();
  }

  const form = useValidatedForm({
    schema: inboxFiltersSchema,
    defaultValues: {
      ...inbox.filters,
      ordering: `${inbox.sort}.${inbox.order}`,
    },
    onSubmit({ ordering, ...filters }) {
      const [sort, order] = ordering.split(".");
      applyView({ filters, sort, order });
    },
  });
  const orderings = SORT_FIELDS.flatMap((sort) => [
    `${sort}.asc`,
    `${sort}.desc`,
  ]);

  const footer = (
    <Row>
      <Button
        isFlexible
        variant="secondary"
        label={t("filters.clear")}
        onPress={() => applyView({ filters: EMPTY_INBOX_FILTERS })}
      />
      <Button isFlexible label={t("filters.apply")} onPress={form.submit} />
    </Row>
  );

  return (
    <Sheet title={t("filters.title")} footer={footer} onClose={onClose}>
      <SelectField
        control={form.control}
        name="ordering"
        label={t("filters.ordering")}
        options={orderings.map((value) => ({
          value,
          label: t(`filters.orderings.${value}`),
        }))}
      />
      <ChipGroupField
        control={form.control}
        name="isFlagged"
        label={t("filters.flags")}
        options={[
          { value: null, label: t("filters.anyFlags") },
          { value: true, label: t("filters.flagged") },
          { value: false, label: t("filters.unflagged") },
        ]}
      />
      <Row gap="md" align="flex-start" canWrap>
        {DATE_FIELDS.map((name) => (
          <View key={name} style={styles.date}>
            <DateField
              control={form.control}
              name={name}
              label={t(`filters.${name}`)}
            />
          </View>
        ))}
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  date: { flexGrow: 1, flexBasis: "45%", minWidth: 160 },
});
