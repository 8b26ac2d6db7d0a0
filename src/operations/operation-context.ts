import type { DiffuserLink } from "@/bluetooth/diffuser-link";
import type { ConnectionManager } from "./connection-manager";
import type { RecordAccess } from "./record-access";

export type OperationContext = {
  link: DiffuserLink;
  records: RecordAccess;
  connections: ConnectionManager;
};
