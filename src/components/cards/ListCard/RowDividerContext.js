import { createContext } from "react";

export const RowDividerContext = createContext(false);
