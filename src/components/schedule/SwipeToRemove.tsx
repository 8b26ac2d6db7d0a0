import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import { CELL_RADIUS } from "@/constants/layout";
import { useTheme } from "@/hooks/app/use-theme";
import { Button } from "../Button";

type Props = { isEnabled: boolean; onRemove: () => void; children: ReactNode };

/** A shortcut only: the row also has a remove button, so screen readers skip this one. */
export function SwipeToRemove({ isEnabled, onRemove, children }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Swipeable
      enabled={isEnabled}
      overshootRight={false}
      childrenContainerStyle={{ backgroundColor: colors.surface }}
      renderRightActions={(_progress, _translation, swipeable) => (
        <View aria-hidden style={styles.underlay}>
          <Button
            isSmall
            variant="danger"
            label={t("schedule.remove")}
            onPress={() => {
              // Rows are keyed by index, so the next slot would inherit the open state.
              swipeable.reset();
              onRemove();
            }}
            style={styles.button}
          />
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  underlay: { paddingLeft: 12, paddingRight: 1, paddingVertical: 1 },
  button: { flex: 1, minHeight: 0, borderRadius: CELL_RADIUS },
});
