/** The props of a text field whose return key focuses `nextFieldName`. */
export function getFocusNextProps(form, nextFieldName) {
  return {
    enterKeyHint: "next",
    submitBehavior: "submit",
    onSubmitEditing: () => form.setFocus(nextFieldName),
  };
}
