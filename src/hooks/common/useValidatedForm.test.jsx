import { screen, userEvent } from "@testing-library/react-native";
import Joi from "joi";

import { Button, ErrorBanner, TextField } from "#components";
import { renderScreen } from "#testing";
import { fieldSchemas } from "#utils";

import { useValidatedForm } from "./useValidatedForm";

const schema = Joi.object({ phone: fieldSchemas.phone });

function PhoneForm({ phone, onSubmit }) {
  const form = useValidatedForm({
    schema,
    defaultValues: { phone, postcode: "ZZ9 9ZZ" },
    onSubmit,
  });
  return (
    <>
      <TextField control={form.control} name="phone" label="Phone" />
      <ErrorBanner error={form.submitError} />
      <Button label="Save" onPress={form.submit} />
    </>
  );
}

async function submitPhone(phone, error) {
  await renderScreen(
    <PhoneForm phone={phone} onSubmit={() => Promise.reject(error)} />
  );
  await userEvent.press(screen.getByRole("button", { name: "Save" }));
}

test("shows a schema error beside its field", async () => {
  await submitPhone("123");

  expect(screen.getByRole("alert")).toHaveTextContent(
    /Enter a full phone number/
  );
});

test("shows a server's field error beside its field", async () => {
  const fieldErrors = [{ field: "phone", code: "phone_extension" }];

  await submitPhone("07700900123", { code: "validation_failed", fieldErrors });

  expect(screen.getByRole("alert")).toHaveTextContent(/without an extension/);
});

test("shows a server's error for a value that has no input", async () => {
  const fieldErrors = [{ field: "postcode", code: "unknown_postcode" }];

  await submitPhone("07700900123", { code: "unknown_postcode", fieldErrors });

  expect(screen.getByText(/postcode/)).toBeOnTheScreen();
});

test("keeps the input when the request times out", async () => {
  await submitPhone("07700 900123", { code: "timeout" });

  expect(screen.getByText(/That took too long/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Phone")).toHaveDisplayValue("07700 900123");
});
