import { fireEvent, screen, userEvent } from "@testing-library/react-native";

/** Replaces the text of each field in `textByLabel`. */
export async function fillFields(textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await fireEvent.changeText(await screen.findByLabelText(label), text);
  }
}

export async function pressButton(name) {
  await userEvent.press(await screen.findByRole("button", { name }));
}
