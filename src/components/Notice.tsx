import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { ColorName } from "@/constants/colors";
import { CARD_RADIUS, MIN_TARGET_SIZE } from "@/constants/layout";
import { useAnnouncement } from "@/hooks/app/use-system";
import { useTheme } from "@/hooks/app/use-theme";
import { Icon, type IconName } from "./Icon";
import { IconButton } from "./IconButton";
import { ScalePressable } from "./ScalePressable";
import { ThemedText } from "./ThemedText";

const TONES = {
  danger: {
    background: "dangerSurface",
    foreground: "danger",
    icon: "alert-circle",
  },
  warning: {
    background: "accentSurface",
    foreground: "accentText",
    icon: "information-circle",
  },
  success: {
    background: "surface",
    foreground: "success",
    icon: "checkmark-circle",
  },
} satisfies Record<
  string,
  { background: ColorName; foreground: ColorName; icon: IconName }
>;

export type NoticeAction = { label: string; onPress: () => void };

type Props = {
  tone: keyof typeof TONES;
  title: string;
  message?: string;
  icon?: IconName;
  actions?: NoticeAction[];
  onDismiss?: () => void;
};

/** An inline banner. It is announced to screen readers when it appears or changes. */
export function Notice({
  tone,
  title,
  message,
  icon,
  actions = [],
  onDismiss,
}: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { background, foreground, icon: toneIcon } = TONES[tone];
  useAnnouncement(title);

  return (
    <View
      role={tone === "danger" ? "alert" : "status"}
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <View style={styles.icon}>
        <Icon name={icon ?? toneIcon} size={20} color={foreground} />
      </View>
      <View
        style={[
          styles.body,
          actions.length === 0 && styles.bodyWithoutActions,
          !onDismiss && styles.bodyWithoutDismiss,
        ]}
      >
        <ThemedText
          variant="label"
          color={tone === "danger" ? "danger" : "text"}
        >
          {title}
        </ThemedText>
        {message !== undefined && (
          <ThemedText variant="caption">{message}</ThemedText>
        )}
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map(({ label, onPress }) => (
              <ScalePressable
                key={label}
                role="button"
                aria-label={label}
                onPress={() => onPress()}
                style={styles.action}
              >
                <ThemedText
                  variant="label"
                  color={foreground}
                  style={styles.actionLabel}
                >
                  {label}
                </ThemedText>
                <Icon name="chevron-forward" size={14} color={foreground} />
              </ScalePressable>
            ))}
          </View>
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon="close"
          label={t("common.dismiss")}
          onPress={onDismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: "row", borderRadius: CARD_RADIUS, paddingLeft: 14 },
  icon: { paddingTop: 12, paddingRight: 10 },
  body: { flex: 1, paddingTop: 12, gap: 2 },
  bodyWithoutActions: { paddingBottom: 12 },
  bodyWithoutDismiss: { paddingRight: 14 },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: 24,
    marginTop: -6,
  },
  action: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    maxWidth: "100%",
    paddingVertical: 8,
    flexDirection: "row",
    alignItems: "center",
    gap: 2,
  },
  actionLabel: { flexShrink: 1, fontSize: 15 },
});
