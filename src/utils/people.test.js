import { formatPhone, getChoiceOptions, getNameInitials } from "./people";
import openApi from "../../server/openapi.json";

test.each([
  ["+447700900123", "07700 900123"],
  ["+442079460000", "020 7946 0000"],
  ["+441614960000", "0161 496 0000"],
  ["+35315550100", "+35315550100"],
])("formatPhone shows %s as %s", (phone, expected) => {
  expect(formatPhone(phone)).toBe(expected);
});

test.each([
  ["Priya Anne Nair", "PN"],
  ["élodie", "É"],
])("getNameInitials shortens %s to %s", (name, expected) => {
  expect(getNameInitials(name)).toBe(expected);
});

test.each([
  ["expertise", "Expertise"],
  ["languages", "Language"],
  ["genders", "Gender"],
])("the %s options are the server's %s values", (listName, schemaName) => {
  const values = getChoiceOptions(listName).map(({ value }) => value);

  expect(values).toEqual(openApi.components.schemas[schemaName].enum);
});
