import { NavigationContext } from "@react-navigation/native";
import { useContext, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing, useColors, useIsWideLayout } from "#styles";

import { Column } from "../../layout/Column";
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from "../Keyboard";
import { usePullToRefresh } from "../usePullToRefresh";
import { ScreenBackground } from "./ScreenBackground";
import { ScreenHeader } from "./ScreenHeader";
import { ScreenSlotsContext } from "./ScreenSlotsContext";

const MAX_WIDTHS = { narrow: 480, regular: 760, wide: 1600 };

/**
 * The frame of every screen: background, safe areas, header, scrolling content
 * and a footer that stays above the keyboard. A pushed screen gets a back button.
 *
 * @param {object} props
 * @param {keyof typeof MAX_WIDTHS} [props.width]
 * @param {boolean} [props.isScrollable] False if `children` hold their own list.
 * @param {() => Promise<unknown>} [props.onRefresh] Enables pull to refresh.
 * @param {() => void} [props.onBack] Replaces the back button's action.
 */
export function Screen({
  title,
  subtitle,
  actions,
  footer,
  width = "regular",
  isScrollable = true,
  onRefresh,
  onBack,
  children,
}) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isWideLayout = useIsWideLayout();
  const navigation = useContext(NavigationContext);
  const { banner, tabActions } = useContext(ScreenSlotsContext);
  const refreshControl = usePullToRefresh(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);

  const isTab = navigation?.getState().type === "tab";
  const goBack =
    !isTab && navigation?.canGoBack() ? navigation.goBack : undefined;
  // The tab bar covers the bottom inset of a tab.
  const bottomInset = isTab && !isWideLayout ? 0 : insets.bottom;
  const margin = isWideLayout ? spacing.xxl : spacing.lg;
  const columnStyle = [
    styles.column,
    {
      maxWidth: MAX_WIDTHS[width],
      paddingLeft: margin + insets.left,
      paddingRight: margin + insets.right,
    },
  ];

  return (
    <KeyboardAvoidingView
      // Scrolling content follows the caret instead of shrinking.
      enabled={!isScrollable}
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[styles.flexible, { backgroundColor: colors.background }]}
    >
      <ScreenBackground />
      <View role="main" style={styles.flexible}>
        <Column
          gap="sm"
          style={[
            columnStyle,
            styles.header,
            {
              paddingTop: insets.top + (isWideLayout ? spacing.xl : spacing.md),
            },
          ]}
        >
          {Boolean(title) && (
            <ScreenHeader
              title={title}
              subtitle={subtitle}
              onBack={onBack ?? goBack}
            >
              {actions}
              {isTab && tabActions}
            </ScreenHeader>
          )}
          {banner}
        </Column>
        {isScrollable ? (
          <KeyboardAwareScrollView
            bottomOffset={footerHeight + spacing.xxl}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            style={styles.scrollView}
            contentContainerStyle={[
              columnStyle,
              styles.content,
              { paddingBottom: spacing.xl + (footer ? 0 : bottomInset) },
            ]}
          >
            {children}
          </KeyboardAwareScrollView>
        ) : (
          <Column
            isFlexible
            style={[columnStyle, isWideLayout && styles.wideContent]}
          >
            {children}
          </Column>
        )}
        {Boolean(footer) && (
          <KeyboardStickyView
            enabled={isScrollable}
            offset={{ opened: bottomInset }}
            onLayout={({ nativeEvent }) =>
              setFooterHeight(nativeEvent.layout.height)
            }
            style={[
              styles.footer,
              {
                paddingBottom: spacing.md + bottomInset,
                backgroundColor: colors.surface,
                borderColor: colors.border,
              },
            ]}
          >
            <Column gap="sm" style={columnStyle}>
              {footer}
            </Column>
          </KeyboardStickyView>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  column: { width: "100%", alignSelf: "center" },
  header: { paddingBottom: spacing.md },
  scrollView: { flex: 1, outlineOffset: -4 },
  content: { flexGrow: 1, gap: spacing.md },
  wideContent: { paddingBottom: spacing.xl },
  footer: { paddingTop: spacing.md, borderTopWidth: 1 },
});
