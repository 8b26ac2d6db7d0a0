import { joinParts } from "./format-text";
import { GroupedRow, type GroupPosition } from "./GroupedRow";
import { RowContent } from "./RowContent";
import { ScalePressable } from "./ScalePressable";

const ICONS = {
  true: "checkmark-circle",
  mixed: "remove-circle",
  false: "ellipse-outline",
} as const;

type Props = GroupPosition & {
  label: string;
  detail?: string;
  isHeading?: boolean;
  checked: boolean | "mixed";
  onPress: () => void;
};

export function CheckboxRow({
  label,
  detail,
  isHeading,
  checked,
  onPress,
  ...position
}: Props) {
  return (
    <GroupedRow {...position}>
      <ScalePressable
        role="checkbox"
        aria-label={joinParts([label, detail], ", ")}
        aria-checked={checked}
        onPress={onPress}
      >
        <RowContent
          icon={ICONS[`${checked}`]}
          iconColor={checked ? "accentText" : "textSecondary"}
          label={label}
          variant={isHeading ? "strong" : "body"}
          detail={detail}
        />
      </ScalePressable>
    </GroupedRow>
  );
}
