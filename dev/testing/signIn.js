import { fillFields, pressButton } from "./formActions";

export async function submitSignInForm() {
  await fillFields({
    Email: "priya.nair@example.org",
    Password: "a long test password",
  });
  await pressButton("Sign in");
}
