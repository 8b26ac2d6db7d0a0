import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { App } from "@/App";
import {
  isPanelHidden,
  restoreEnvironment,
  services,
  simulation,
  switchScenario,
} from "./dev-environment";
import { ControlPanel } from "./panel/ControlPanel";
import type { ScenarioName } from "./scenarios/scenarios";

export function DevRoot() {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    void restoreEnvironment().then(() => setIsReady(true));
  }, []);

  /** `App` is unmounted meanwhile, so it starts again on the new data. */
  async function restartWithScenario(name: ScenarioName): Promise<void> {
    setIsReady(false);
    await switchScenario(name);
    setIsReady(true);
  }

  return (
    <View style={styles.root}>
      {isReady && <App services={services} />}
      {isReady && !isPanelHidden && (
        <ControlPanel
          simulation={simulation}
          onSelectScenario={(name) => void restartWithScenario(name)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
