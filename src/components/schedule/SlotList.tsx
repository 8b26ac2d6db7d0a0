import { Fragment, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { addSlot, removeSlot, updateSlot } from "@/domain/draft-edits";
import type { IntensityStep } from "@/domain/intensity";
import { MAX_SLOT_COUNT } from "@/domain/schedule";
import type { DraftSlot, ScheduleDraft } from "@/domain/schedule-draft";
import {
  isRowInvalid,
  type ValidationError,
} from "@/domain/schedule-validation";
import { useTheme } from "@/hooks/app/use-theme";
import { Button } from "../Button";
import { Card } from "../Card";
import { ThemedText } from "../ThemedText";
import {
  BUTTONS_COLUMN_WIDTH,
  SLOT_CARD_PADDING,
  SLOT_COLUMN_GAP,
  TANK_COLUMN_WIDTH,
  useIsSlotRowStacked,
} from "./slot-layout";
import { SlotOverrides } from "./SlotOverrides";
import { SlotRow, type SlotPanel } from "./SlotRow";
import { TimeGrid } from "./TimeGrid";

function ColumnLabels({ hasTankChoice }: { hasTankChoice: boolean }) {
  const { t } = useTranslation();
  const isStacked = useIsSlotRowStacked(hasTankChoice);
  return (
    <View aria-hidden style={styles.columnLabels}>
      <ThemedText
        variant="caption"
        color="textSecondary"
        style={styles.timeColumn}
      >
        {t("schedule.start")}
      </ThemedText>
      <ThemedText
        variant="caption"
        color="textSecondary"
        style={styles.timeColumn}
      >
        {t("schedule.end")}
      </ThemedText>
      {!isStacked && hasTankChoice && (
        <ThemedText
          variant="caption"
          color="textSecondary"
          style={styles.tankColumn}
        >
          {t("schedule.tank")}
        </ThemedText>
      )}
      {!isStacked && <View style={styles.buttonsColumn} />}
    </View>
  );
}

type Props = {
  draft: ScheduleDraft;
  errors: ValidationError[];
  steps: IntensityStep[];
  hasTankChoice: boolean;
  onChange: (draft: ScheduleDraft) => void;
};

export function SlotList({
  draft,
  errors,
  steps,
  hasTankChoice,
  onChange,
}: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [open, setOpen] = useState<{
    rowIndex: number;
    panel: SlotPanel;
  } | null>(null);
  const slotCount = draft.slots.length;
  const isFull = slotCount >= MAX_SLOT_COUNT;

  function renderSlot(slot: DraftSlot, rowIndex: number) {
    const openPanel = open?.rowIndex === rowIndex ? open.panel : null;
    const changeSlot = (changes: Partial<DraftSlot>) =>
      onChange(updateSlot(draft, rowIndex, changes));
    return (
      <Fragment key={rowIndex}>
        <SlotRow
          slot={slot}
          number={rowIndex + 1}
          hasTankChoice={hasTankChoice}
          isInvalid={isRowInvalid(errors, rowIndex)}
          canRemove={slotCount > 1}
          openPanel={openPanel}
          onTogglePanel={(panel) =>
            setOpen(panel === openPanel ? null : { rowIndex, panel })
          }
          onChangeTank={(tank) => changeSlot({ tank })}
          onRemove={() => {
            setOpen(null);
            onChange(removeSlot(draft, rowIndex));
          }}
        />
        {openPanel && (
          <View style={[styles.panel, { borderColor: colors.border }]}>
            {openPanel === "overrides" ?
              <SlotOverrides
                slot={slot}
                slotName={t("schedule.slotName", { number: rowIndex + 1 })}
                draft={draft}
                steps={steps}
                onChange={changeSlot}
              />
            : <TimeGrid
                time={slot[openPanel]}
                allowsEndOfDay={openPanel === "end"}
                onChange={(time) => changeSlot({ [openPanel]: time })}
                onComplete={() => setOpen(null)}
              />
            }
          </View>
        )}
      </Fragment>
    );
  }

  return (
    <Card style={styles.card}>
      <ColumnLabels hasTankChoice={hasTankChoice} />
      {draft.slots.map(renderSlot)}
      <View style={styles.addRow}>
        <Button
          variant="plain"
          icon="add-circle-outline"
          label={t("schedule.addSlot")}
          isDisabled={isFull}
          onPress={() => onChange(addSlot(draft))}
          style={styles.addButton}
        />
        <ThemedText variant="caption" color="textSecondary">
          {isFull ?
            t("schedule.maximumSlots")
          : t("schedule.slotCount", { slotCount })}
        </ThemedText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SLOT_CARD_PADDING, paddingBottom: 4, gap: 8 },
  columnLabels: { flexDirection: "row", gap: SLOT_COLUMN_GAP },
  timeColumn: { flex: 1, paddingLeft: 2 },
  tankColumn: { width: TANK_COLUMN_WIDTH, paddingLeft: 2 },
  buttonsColumn: { width: BUTTONS_COLUMN_WIDTH },
  panel: {
    gap: 10,
    paddingTop: 4,
    paddingBottom: 14,
    marginBottom: 6,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  addRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    marginTop: -6,
    paddingRight: 4,
  },
  addButton: { paddingHorizontal: 2 },
});
