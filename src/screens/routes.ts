import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { InspectedDiffuser } from "@/hooks/bluetooth/use-discovery";
import type { BulkRequest } from "@/hooks/bulk/use-bulk-run";

export type RouteParams = {
  DiffuserList: undefined;
  AddDiffuser: { spaceLabel: string | null };
  NameDiffuser: { diffuser: InspectedDiffuser; spaceLabel: string | null };
  DiffuserDetail: {
    id: string;
    confirmation?: "scheduleSaved" | "refillSaved";
  };
  ScheduleEditor: { id: string };
  CopySchedule: { id: string };
  Refill: { id: string };
  Rename: { id: string };
  RefillList: undefined;
  /** Without `request`, the stored run continues. */
  BulkRun: { request?: BulkRequest };
  Settings: undefined;
  PinSetup: { purpose: "set" | "change" | "remove" };
  About: undefined;
};

export type ScreenProps<Route extends keyof RouteParams> =
  NativeStackScreenProps<RouteParams, Route>;
