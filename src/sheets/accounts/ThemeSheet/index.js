export { ThemeSheet } from "./ThemeSheet";
