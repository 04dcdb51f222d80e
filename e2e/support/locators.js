export const getButton = (page, name) =>
  page.getByRole("button", { name, exact: true });

export const getVisibleText = (page, text) =>
  page.getByText(text, { exact: true }).filter({ visible: true }).first();
