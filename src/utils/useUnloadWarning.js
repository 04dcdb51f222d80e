import { useEffect } from "react";
import { Platform } from "react-native";

/** Makes the browser ask before it closes or reloads the page. */
export function useUnloadWarning(isEnabled) {
  useEffect(() => {
    if (!isEnabled || Platform.OS !== "web") return;
    const preventUnload = (event) => event.preventDefault();
    window.addEventListener("beforeunload", preventUnload);
    return () => window.removeEventListener("beforeunload", preventUnload);
  }, [isEnabled]);
}
