import { GroupedRow, type GroupPosition } from "./GroupedRow";
import { Icon, type IconName } from "./Icon";
import { RowContent } from "./RowContent";
import { ScalePressable } from "./ScalePressable";

type Props = GroupPosition & {
  icon: IconName;
  label: string;
  onPress: () => void;
  isDestructive?: boolean;
};

export function MenuRow({
  icon,
  label,
  onPress,
  isDestructive,
  ...position
}: Props) {
  return (
    <GroupedRow {...position}>
      <ScalePressable
        role="button"
        aria-label={label}
        onPress={() => onPress()}
      >
        <RowContent
          icon={icon}
          label={label}
          color={isDestructive ? "danger" : "text"}
        >
          {!isDestructive && (
            <Icon name="chevron-forward" size={18} color="textSecondary" />
          )}
        </RowContent>
      </ScalePressable>
    </GroupedRow>
  );
}
