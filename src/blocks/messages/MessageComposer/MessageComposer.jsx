import Joi from "joi";
import Lock from "lucide-react-native/icons/lock";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import {
  Banner,
  Column,
  DiscardGuard,
  ErrorBanner,
  Row,
  TextField,
} from "#components";
import { useSendMessageMutation, useValidatedForm } from "#hooks";
import { sizes } from "#styles";
import { fieldSchemas, withMessage } from "#utils";

import { QuickReplies } from "./QuickReplies";
import { SendButton } from "./SendButton";

const schema = Joi.object({
  text: withMessage(fieldSchemas.paragraph, "messages:composer.missingText"),
});

export function MessageComposer({ target, canSend }) {
  const { t } = useTranslation("messages");
  const mutation = useSendMessageMutation(target);
  const { control, formState, getValues, reset, submit } = useValidatedForm({
    schema,
    defaultValues: { text: "" },
    onSubmit: ({ text }) => mutation.mutateAsync(text),
  });
  const { isSubmitSuccessful } = formState;
  const sentText = mutation.variables;

  useEffect(() => {
    if (!isSubmitSuccessful) return;
    // Keeps whatever was typed while the request was in flight.
    const text = getValues("text").replace(sentText, "").trimStart();
    reset({ text }, { keepDefaultValues: true });
  }, [isSubmitSuccessful, sentText, getValues, reset]);

  // Only browsers report shiftKey, so a phone's return key still adds a line.
  function handleKeyPress(event) {
    const { key, shiftKey, isComposing } = event.nativeEvent;
    if (key === "Enter" && shiftKey === false && !isComposing) {
      event.preventDefault();
      submit();
    }
  }

  if (!canSend) {
    const context = target.userId ? "direct" : "thread";
    return <Banner icon={Lock} message={t("composer.closed", { context })} />;
  }
  return (
    <Column gap="xs">
      {!formState.errors.text && <ErrorBanner error={mutation.error} />}
      <QuickReplies isDisabled={mutation.isPending} onSend={mutation.mutate} />
      <Row align="flex-start">
        <TextField
          control={control}
          name="text"
          label={t("composer.label")}
          placeholder={t("composer.placeholder")}
          isLabelHidden
          isFlexible
          multiline
          autoComplete="off"
          onKeyPress={handleKeyPress}
          style={styles.input}
        />
        <SendButton isLoading={mutation.isPending} onPress={submit} />
      </Row>
      <DiscardGuard control={control} />
    </Column>
  );
}

const styles = StyleSheet.create({
  // fieldSizing makes a browser's textarea grow as a native input does.
  input: {
    minHeight: sizes.control - 2,
    maxHeight: 134,
    fieldSizing: "content",
  },
});
