/** The groups of fields that several assessment sheets share. */
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import {
  ClockChangeNotice,
  DateField,
  Row,
  SelectField,
  TextField,
  TimeField,
} from "#components";
import { useCurrentUser } from "#hooks";
import { getAmhpServices } from "#utils";

export function ServiceUserFields({ form }) {
  const { t } = useTranslation("assessments");
  const sharedProps = {
    control: form.control,
    autoCapitalize: "characters",
    autoComplete: "off",
    autoCorrect: false,
  };

  return (
    <Row gap="md" align="flex-start" canWrap>
      <View style={styles.narrowField}>
        <TextField
          {...sharedProps}
          name="serviceUserInitials"
          label={t("fields.initials")}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus("localRef")}
        />
      </View>
      <View style={styles.wideField}>
        <TextField
          {...sharedProps}
          name="localRef"
          label={t("fields.localRef")}
          enterKeyHint="done"
          onSubmitEditing={form.submit}
        />
      </View>
    </Row>
  );
}

/** Renders nothing for an AMHP who belongs to one service. */
export function AmhpServiceField({ control }) {
  const { t } = useTranslation("assessments");
  const services = getAmhpServices(useCurrentUser());
  if (services.length < 2) return null;

  return (
    <SelectField
      control={control}
      name="orgId"
      label={t("fields.organisation")}
      options={services.map(({ id, name }) => ({ value: id, label: name }))}
    />
  );
}

export function DateAndTimeFields({ control, dateLabel, timeLabel }) {
  const { t } = useTranslation("assessments");

  return (
    <>
      <Row gap="md" align="flex-start" canWrap>
        <View style={styles.wideField}>
          <DateField
            control={control}
            name="date"
            label={dateLabel ?? t("fields.date")}
          />
        </View>
        <View style={styles.timeField}>
          <TimeField
            control={control}
            name="time"
            label={timeLabel ?? t("fields.time")}
          />
        </View>
      </Row>
      <ClockChangeNotice control={control} />
    </>
  );
}

const styles = StyleSheet.create({
  narrowField: { flexGrow: 1, flexBasis: 110 },
  timeField: { flexGrow: 1, flexBasis: 132 },
  wideField: { flexGrow: 2, flexBasis: 156 },
});
