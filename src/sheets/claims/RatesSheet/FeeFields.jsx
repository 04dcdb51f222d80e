import Plus from "lucide-react-native/icons/plus";
import Trash2 from "lucide-react-native/icons/trash-2";
import { useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import {
  Button,
  FieldFrame,
  IconButton,
  MoneyField,
  Row,
  TextField,
} from "#components";
import { MAX_FEE_TYPE_COUNT } from "#utils";

/** The name and amount of each fee type. */
export function FeeFields({ control }) {
  const { t } = useTranslation("claims");
  const { fields, append, remove } = useFieldArray({ control, name: "fees" });

  return (
    <FieldFrame label={t("rates.fees")} hint={t("rates.feesHint")}>
      {fields.map(({ id }, index) => {
        const number = index + 1;
        return (
          <Row key={id} align="flex-start">
            <TextField
              isFlexible
              isLabelHidden
              control={control}
              name={`fees.${index}.name`}
              label={t("rates.feeName", { number })}
            />
            <View style={styles.amount}>
              <MoneyField
                isLabelHidden
                control={control}
                name={`fees.${index}.pence`}
                label={t("rates.feeAmount", { number })}
              />
            </View>
            {fields.length > 1 && (
              <IconButton
                isPlain
                icon={Trash2}
                color="textMuted"
                label={t("rates.removeFee", { number })}
                onPress={() => remove(index)}
                style={styles.remove}
              />
            )}
          </Row>
        );
      })}
      {fields.length < MAX_FEE_TYPE_COUNT && (
        <Button
          isCompact
          variant="tonal"
          icon={Plus}
          label={t("rates.addFee")}
          onPress={() => append({ name: "", pence: "" })}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  amount: { width: 108 },
  remove: { marginTop: 2, marginHorizontal: -8 },
});
