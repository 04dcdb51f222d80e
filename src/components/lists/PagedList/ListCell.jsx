import { useLayoutEffect, useRef } from "react";
import { View } from "react-native";

/**
 * Drops the layout event that react-native-web sends after a cell has unmounted,
 * for which FlashList would throw "index out of bounds".
 */
export function ListCell({ index, onLayout, ...viewProps }) {
  const onLayoutRef = useRef(null);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = null;
    };
  }, [onLayout]);
  return (
    <View {...viewProps} onLayout={(event) => onLayoutRef.current?.(event)} />
  );
}
