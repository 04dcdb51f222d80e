import { fireEvent, screen, userEvent } from "@testing-library/react-native";
import { Linking } from "react-native";

import {
  CallButton,
  ConfirmSheet,
  DateTimeInput,
  Select,
  Sheet,
} from "#components";
import { renderScreen } from "#testing";

const pressButton = (name) =>
  userEvent.press(screen.getByRole("button", { name }));

test("CallButton opens the dialler", async () => {
  Linking.openURL.mockResolvedValue();
  await renderScreen(<CallButton name="Dr Nair" phone="+447700900123" />);

  await pressButton("Call Dr Nair");

  expect(Linking.openURL).toHaveBeenCalledWith("tel:+447700900123");
});

test("Sheet asks before it discards unsaved changes", async () => {
  const onClose = jest.fn();
  await renderScreen(
    <Sheet title="Note" hasUnsavedChanges onClose={onClose} />
  );

  await pressButton("Close");

  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});

test("ConfirmSheet shows the error of a failed action", async () => {
  const onConfirm = jest.fn().mockRejectedValue({ code: "offline" });
  await renderScreen(
    <ConfirmSheet
      title="Delete?"
      confirmLabel="Delete"
      onConfirm={onConfirm}
      onClose={jest.fn()}
    />
  );

  await pressButton("Delete");

  expect(
    screen.getByText("You're offline — try again when connected")
  ).toBeOnTheScreen();
});

test("Select filters a long list, ignoring case and apostrophes", async () => {
  const options = [..."ABCDEFGHIJ", "St Anne’s Trust"].map((label) => ({
    label,
    value: label,
  }));
  await renderScreen(
    <Select label="Payer" options={options} onChange={jest.fn()} />
  );
  await pressButton("Payer: Choose");

  await fireEvent.changeText(screen.getByLabelText("Search"), "anne's");

  expect(screen.getByRole("radio")).toHaveTextContent("St Anne’s Trust");
});

test.each([
  ["date", "2027-03-15"],
  ["time", "23:45"],
])("DateTimeInput reports a picked %s as %s", async (mode, expected) => {
  const onChange = jest.fn();
  await renderScreen(
    <DateTimeInput mode={mode} label="Start" onChange={onChange} />
  );
  const [picker] = screen.container.queryAll(
    ({ type }) => type === "DatePicker"
  );

  await fireEvent(picker, "confirm", new Date(2027, 2, 15, 23, 45));

  expect(onChange).toHaveBeenCalledWith(expected);
});
