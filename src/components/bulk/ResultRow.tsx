import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { ColorName } from "@/constants/colors";
import type { BulkOperation, BulkOutcome } from "@/domain/bulk-run";
import { useRecord } from "@/hooks/diffusers/use-records";
import { joinParts } from "../format-text";
import { GroupedRow, type GroupPosition } from "../GroupedRow";
import type { IconName } from "../Icon";
import { RowContent } from "../RowContent";

export type ResultStatus = BulkOutcome | "waiting" | "active";

const ICONS: Record<ResultStatus, { icon: IconName; iconColor: ColorName }> = {
  updated: { icon: "checkmark-circle", iconColor: "success" },
  outOfRange: { icon: "alert-circle", iconColor: "danger" },
  failed: { icon: "close-circle", iconColor: "danger" },
  skipped: { icon: "ellipse-outline", iconColor: "textSecondary" },
  waiting: { icon: "ellipse-outline", iconColor: "textSecondary" },
  active: { icon: "sync", iconColor: "accentText" },
};

type Props = GroupPosition & {
  diffuserId: string;
  status: ResultStatus;
  operation: BulkOperation;
};

export const ResultRow = memo(function ResultRow({
  diffuserId,
  status,
  operation,
  ...position
}: Props) {
  const { t } = useTranslation();
  const diffuser = useRecord(diffuserId)?.diffuser;
  if (!diffuser) return null;

  const updatedText =
    operation.type === "setPower" ?
      t(operation.isOn ? "power.on" : "power.off")
    : t(`bulk.outcome.${operation.type}`);
  const statusText =
    status === "updated" ? updatedText : t(`bulk.outcome.${status}`);
  // The space tells the user where to walk, which matters only for what remains.
  const detail =
    status === "updated" ? undefined : (diffuser.spaceLabel ?? undefined);

  return (
    <GroupedRow {...position}>
      <View
        accessible
        role="listitem"
        aria-label={joinParts([diffuser.name, detail, statusText], ", ")}
      >
        <RowContent
          {...ICONS[status]}
          label={diffuser.name}
          detail={detail}
          trailingText={statusText}
        />
      </View>
    </GroupedRow>
  );
});
