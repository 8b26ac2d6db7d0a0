import AsyncStorage from "@react-native-async-storage/async-storage";
import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { createElement } from "react";
import { BleManager } from "react-native-ble-plx";
import { App } from "@/App";
import { createBlePlxAccess } from "@/bluetooth/ble-plx/ble-plx-access";
import { createBlePlxTransport } from "@/bluetooth/ble-plx/ble-plx-transport";
import { createDiffuserLink } from "@/bluetooth/create-diffuser-link";
import type { Services } from "@/context/services";
import { expoCryptoService } from "@/system/expo-crypto-service";
import { expoSecureStore } from "@/system/expo-secure-store";
import { expoSystemService } from "@/system/expo-system-service";

let bleManager: BleManager | undefined;

/** Created on first use, because the constructor shows the iOS permission prompt. */
const getBleManager = () => (bleManager ??= new BleManager());

const bluetoothAccess = createBlePlxAccess(getBleManager, AsyncStorage);

const services: Services = {
  diffuserLink: createDiffuserLink(
    createBlePlxTransport(getBleManager, bluetoothAccess)
  ),
  bluetoothAccess,
  keyValueStore: AsyncStorage,
  secureStore: expoSecureStore,
  crypto: expoCryptoService,
  system: expoSystemService,
};

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services }));
