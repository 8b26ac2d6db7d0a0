import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { DiscoveredDiffuser } from "@/bluetooth/diffuser-link";
import { getSignalStrength } from "@/domain/signal-strength";
import { useRecord } from "@/hooks/diffusers/use-records";
import { useCardStyle } from "../Card";
import { DiffuserDrawing } from "../diffuser/DiffuserDrawing";
import {
  formatDiscoveredName,
  formatModelName,
} from "../diffuser/format-diffuser";
import { joinParts } from "../format-text";
import { Icon } from "../Icon";
import { Pill } from "../Pill";
import { ScalePressable } from "../ScalePressable";
import { ThemedText } from "../ThemedText";
import { SignalBars } from "./SignalBars";

const SIGNAL_KEYS = { 1: "weak", 2: "good", 3: "strong" } as const;

type Props = { diffuser: DiscoveredDiffuser; onPress: () => void };

export function DiscoveredRow({ diffuser, onPress }: Props) {
  const { t } = useTranslation();
  const saved = useRecord(diffuser.id)?.diffuser;
  const strength = getSignalStrength(diffuser.rssi);
  const title = saved?.name ?? formatDiscoveredName(t, diffuser);
  // The end of the id tells two diffusers of one model apart.
  const shortId = diffuser.id
    .replace(/[^0-9a-z]/gi, "")
    .slice(-4)
    .toUpperCase();
  const detail =
    saved ?
      formatModelName(saved.modelCode)
    : joinParts([t(`signal.${SIGNAL_KEYS[strength]}`), shortId]);

  return (
    <ScalePressable
      role="button"
      aria-label={joinParts(
        [title, detail, saved && t("add.alreadyAdded")],
        ", "
      )}
      disabled={saved !== undefined}
      onPress={onPress}
      style={[useCardStyle(), styles.row]}
    >
      <DiffuserDrawing variant="icon" height={46} />
      <View style={styles.labels}>
        <ThemedText variant="strong" color={saved ? "textSecondary" : "text"}>
          {title}
        </ThemedText>
        <ThemedText variant="caption" color="textSecondary">
          {detail}
        </ThemedText>
      </View>
      {saved ?
        <Pill label={t("add.alreadyAdded")} />
      : <>
          <SignalBars strength={strength} />
          <Icon name="chevron-forward" size={18} color="textSecondary" />
        </>
      }
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingVertical: 14 },
  labels: { flex: 1, marginLeft: 4 },
});
