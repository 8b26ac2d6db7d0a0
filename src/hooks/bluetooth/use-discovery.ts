import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect, useState } from "react";
import { useStore } from "zustand";
import type { DiscoveredDiffuser } from "@/bluetooth/diffuser-link";
import { useAppContext } from "@/context/AppProvider";
import { FACTORY_LOGIN_CODE, type DiffuserState } from "@/domain/diffuser";
import type { FailureCode } from "@/operations/result";
import { useIsForeground } from "../app/use-lifecycle";
import { useSystem } from "../app/use-system";

export type InspectedDiffuser = {
  id: string;
  loginCode: string;
  state: DiffuserState;
};

/** `errorCode` is null while connecting. */
export type Inspection = {
  diffuser: DiscoveredDiffuser;
  loginCode: string;
  errorCode: FailureCode | null;
};

/** Scans on focus, and connects to the diffuser that the user picks. Requires Bluetooth to be ready. */
export function useDiscovery(
  onInspected: (diffuser: InspectedDiffuser) => void
) {
  const { scan, results, actions } = useStore(useAppContext().discoveryStore);
  const system = useSystem();
  const isForeground = useIsForeground();
  const [inspection, setInspection] = useState<Inspection | null>(null);

  useFocusEffect(
    useCallback(() => {
      if (isForeground) void actions.startDiscovery();
    }, [actions, isForeground])
  );
  useEffect(() => actions.resetDiscovery, [actions]);

  async function inspectDiffuser(
    diffuser: DiscoveredDiffuser,
    loginCode = FACTORY_LOGIN_CODE
  ): Promise<void> {
    setInspection({ diffuser, loginCode, errorCode: null });
    const result = await actions.inspectDiffuser(diffuser.id, loginCode);
    if (result.isSuccess) {
      setInspection(null);
      onInspected({ id: diffuser.id, loginCode, state: result.value });
    } else if (result.errorCode === "cancelled") {
      setInspection(null);
    } else {
      system.playHaptic("error");
      setInspection({ diffuser, loginCode, errorCode: result.errorCode });
    }
  }

  return {
    scan,
    results,
    inspection,
    inspectDiffuser,
    freezeOrder: actions.freezeOrder,
    startDiscovery: () => void actions.startDiscovery(),
    cancelInspection: () => {
      actions.cancelInspection();
      setInspection(null);
    },
  };
}
