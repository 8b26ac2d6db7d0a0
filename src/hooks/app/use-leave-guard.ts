import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from "@react-navigation/native";
import { useRef, useState } from "react";

export type LeaveGuard = ReturnType<typeof useLeaveGuard>;

/** Holds back the Back button and the iOS swipe while there are unsaved edits. */
export function useLeaveGuard(
  hasUnsavedEdits: boolean,
  onDiscard?: () => void
) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null
  );
  const isBypassedRef = useRef(false);

  usePreventRemove(hasUnsavedEdits, ({ data }) => {
    if (isBypassedRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    isAsking: blockedAction !== null,
    cancelLeave: () => setBlockedAction(null),
    confirmLeave: () => {
      setBlockedAction(null);
      onDiscard?.();
      if (blockedAction) navigation.dispatch(blockedAction);
    },
    /** For after a save. Does nothing if the user has already left the screen. */
    leaveWithoutAsking: (navigate: () => void) => {
      if (!navigation.isFocused()) return;
      isBypassedRef.current = true;
      navigate();
    },
  };
}
