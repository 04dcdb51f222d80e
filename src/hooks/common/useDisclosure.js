import { useState } from "react";

/** The open state of a sheet. Spread `sheetProps` onto the sheet. */
export function useDisclosure() {
  const [isOpen, setIsOpen] = useState(false);
  const open = () => setIsOpen(true);
  const close = () => setIsOpen(false);
  return { isOpen, open, close, sheetProps: { isOpen, onClose: close } };
}
