import { createContext } from "react";

/**
 * Elements that navigation adds to screens: `banner` below every header, and
 * `tabActions` in the header of every tab.
 */
export const ScreenSlotsContext = createContext({});
