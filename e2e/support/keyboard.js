const MAX_TAB_COUNT = 120;

/** Presses Tab until `locator` has the focus. */
async function focusWithKeyboard(locator) {
  await locator.waitFor();
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount += 1) {
    if (await locator.evaluate((element) => element.matches(":focus"))) return;
    await locator.page().keyboard.press("Tab");
  }
  throw new Error(`${locator} was not reached after ${MAX_TAB_COUNT} tabs`);
}

export async function pressWithKeyboard(locator, key = "Enter") {
  await focusWithKeyboard(locator);
  await locator.page().keyboard.press(key);
}

export async function typeWithKeyboard(locator, text) {
  await focusWithKeyboard(locator);
  await locator.page().keyboard.type(text);
}
