import { HeaderHeightContext } from "@react-navigation/elements";
import { use, type ReactNode, type Ref } from "react";
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  type ScrollViewProps,
} from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { CARD_GAP, MAX_CONTENT_WIDTH, SCREEN_MARGIN } from "@/constants/layout";
import { useTheme } from "@/hooks/app/use-theme";

type Props = {
  children: ReactNode;
  /** Pinned within thumb reach, above the keyboard. */
  footer?: ReactNode;
};

/** For a screen whose child scrolls by itself; spread `SCROLL_PROPS` on that child. */
export function ScreenFrame({ children, footer }: Props) {
  const { colors } = useTheme();
  const headerHeight = use(HeaderHeightContext) ?? 0;
  return (
    // Edge-to-edge Android does not resize the window for the keyboard, so both systems pad.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerHeight}
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <SafeAreaView
        edges={headerHeight > 0 ? ["bottom", "left", "right"] : undefined}
        style={styles.fill}
      >
        {children}
        {footer ?
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            style={styles.footer}
            contentContainerStyle={[styles.column, styles.footerContent]}
          >
            {footer}
          </ScrollView>
        : null}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

export function Screen({
  children,
  footer,
  scrollRef,
}: Props & { scrollRef?: Ref<ScrollView> }) {
  return (
    <ScreenFrame footer={footer}>
      <ScrollView
        ref={scrollRef}
        {...SCROLL_PROPS}
        contentContainerStyle={[
          SCROLL_PROPS.contentContainerStyle,
          styles.spaced,
        ]}
      >
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: "center",
    paddingHorizontal: SCREEN_MARGIN,
  },
  content: { flexGrow: 1, paddingTop: 4, paddingBottom: SCREEN_MARGIN },
  spaced: { gap: CARD_GAP },
  footer: { flexGrow: 0, maxHeight: "50%" },
  footerContent: { gap: 10, paddingTop: 10, paddingBottom: 12 },
});

export const SCROLL_PROPS = {
  keyboardShouldPersistTaps: "handled",
  style: styles.fill,
  contentContainerStyle: [styles.column, styles.content],
} satisfies ScrollViewProps;
