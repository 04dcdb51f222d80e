/** Matches the page, its scroll bars and its focus rings to `theme`. */
export function applySystemAppearance(theme) {
  const { style } = document.documentElement;
  style.colorScheme = theme.dark ? "dark" : "light";
  style.backgroundColor = theme.colors.background;
}
