import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { DraftSlot } from "@/domain/schedule-draft";
import { joinParts } from "../format-text";
import { IconButton } from "../IconButton";
import { ThemedText } from "../ThemedText";
import { formatWeekdays } from "./format-schedule";
import {
  BUTTONS_COLUMN_WIDTH,
  SLOT_COLUMN_GAP,
  useIsSlotRowStacked,
} from "./slot-layout";
import { SwipeToRemove } from "./SwipeToRemove";
import { TankPicker } from "./TankPicker";
import { TimeCell } from "./TimeCell";

export type SlotPanel = "start" | "end" | "overrides";

type Props = {
  slot: DraftSlot;
  number: number;
  hasTankChoice: boolean;
  isInvalid: boolean;
  canRemove: boolean;
  openPanel: SlotPanel | null;
  onTogglePanel: (panel: SlotPanel) => void;
  onChangeTank: (tank: number) => void;
  onRemove: () => void;
};

export function SlotRow({
  slot,
  number,
  hasTankChoice,
  isInvalid,
  canRemove,
  openPanel,
  onTogglePanel,
  onChangeTank,
  onRemove,
}: Props) {
  const { t } = useTranslation();
  const isStacked = useIsSlotRowStacked(hasTankChoice);
  const overridesText = joinParts([
    slot.weekdays !== null && formatWeekdays(t, slot.weekdays),
    slot.intensityLevel !== null &&
      t("schedule.intensityShort", { level: slot.intensityLevel }),
  ]);

  return (
    <SwipeToRemove isEnabled={canRemove} onRemove={onRemove}>
      <View style={isStacked ? styles.stack : styles.row}>
        <View style={[styles.row, !isStacked && styles.fill]}>
          <TimeCell
            time={slot.start}
            label={t("schedule.slotStart", { number, time: slot.start })}
            isOpen={openPanel === "start"}
            isInvalid={isInvalid}
            onPress={() => onTogglePanel("start")}
          />
          <TimeCell
            time={slot.end}
            label={t("schedule.slotEnd", { number, time: slot.end })}
            isOpen={openPanel === "end"}
            isInvalid={isInvalid}
            onPress={() => onTogglePanel("end")}
          />
        </View>
        <View style={[styles.row, isStacked && styles.wrapped]}>
          {hasTankChoice && isStacked && (
            <ThemedText variant="caption" color="textSecondary">
              {t("schedule.tank")}
            </ThemedText>
          )}
          {hasTankChoice && (
            <TankPicker
              tank={slot.tank}
              slotName={t("schedule.slotName", { number })}
              onChange={onChangeTank}
            />
          )}
          <View style={[styles.buttons, !isStacked && styles.fixedButtons]}>
            <IconButton
              icon="options-outline"
              color={
                overridesText || openPanel === "overrides" ?
                  "accentText"
                : "textSecondary"
              }
              label={t("schedule.slotOptions", { number })}
              isExpanded={openPanel === "overrides"}
              onPress={() => onTogglePanel("overrides")}
            />
            <IconButton
              icon="trash-outline"
              label={t("schedule.removeSlot", { number })}
              isDisabled={!canRemove}
              onPress={onRemove}
            />
          </View>
        </View>
      </View>
      {overridesText !== "" && (
        <ThemedText
          variant="caption"
          color="accentText"
          style={styles.overrides}
        >
          {overridesText}
        </ThemedText>
      )}
    </SwipeToRemove>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SLOT_COLUMN_GAP },
  stack: { gap: SLOT_COLUMN_GAP, marginBottom: 6 },
  wrapped: { flexWrap: "wrap" },
  fill: { flex: 1 },
  buttons: { flexDirection: "row", marginLeft: "auto" },
  // The two targets keep their full size and overlap the gap and the card's padding.
  fixedButtons: {
    width: BUTTONS_COLUMN_WIDTH,
    justifyContent: "center",
    marginLeft: 0,
  },
  overrides: { paddingTop: 4, paddingHorizontal: 4 },
});
