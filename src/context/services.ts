import type { BluetoothAccess } from "@/bluetooth/bluetooth-access";
import type { DiffuserLink } from "@/bluetooth/diffuser-link";
import type { CryptoService } from "@/system/crypto-service";
import type { KeyValueStore, SecureStore } from "@/system/storage";
import type { SystemService } from "@/system/system-service";

/** Everything outside the app's own code. The entry point hands these in. */
export type Services = {
  diffuserLink: DiffuserLink;
  bluetoothAccess: BluetoothAccess;
  keyValueStore: KeyValueStore;
  secureStore: SecureStore;
  crypto: CryptoService;
  system: SystemService;
};
