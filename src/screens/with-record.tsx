import type { ComponentType } from "react";
import type { DiffuserRecord } from "@/domain/diffuser";
import { useRecord } from "@/hooks/diffusers/use-records";

export type RecordProps = { record: DiffuserRecord };

/** Hands a screen the record of its `id` parameter. Renders nothing once the diffuser is forgotten. */
export function withRecord<Props extends { route: { params: { id: string } } }>(
  Screen: ComponentType<Props & RecordProps>
) {
  return function ScreenWithRecord(props: Props) {
    const record = useRecord(props.route.params.id);
    return record ? <Screen {...props} record={record} /> : null;
  };
}
