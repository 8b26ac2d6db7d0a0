import { useEffect, useState } from "react";
import { Pressable, ScrollView, StyleSheet, Text, View } from "react-native";
import { useStore } from "zustand";
import { PALETTES } from "@/constants/colors";
import { createDiffuserRepository } from "@/db/diffuser-repository";
import { services } from "../dev-environment";
import {
  CUSTOM_LOGIN_CODE,
  SCENARIO_NAMES,
  TEST_PIN,
  type ScenarioName,
} from "../scenarios/scenarios";
import { REALISTIC_LATENCIES, SHORT_LATENCIES } from "../simulation/latencies";
import type { Simulation } from "../simulation/simulation";
import { DiffuserControls } from "./DiffuserControls";
import { OptionRow } from "./OptionRow";

type Props = {
  simulation: Simulation;
  onSelectScenario: (name: ScenarioName) => void;
};

const formatSwitch = (isOn: boolean) => (isOn ? "on" : "off");

function PanelContent({ simulation, onSelectScenario }: Props) {
  const state = useStore(simulation.store);
  const { setState } = simulation.store;
  const floors = [
    ...new Set(state.diffusers.map(({ config }) => config.floor)),
  ];
  const [namesById, setNamesById] = useState(new Map<string, string>());

  useEffect(() => {
    void createDiffuserRepository(services.keyValueStore)
      .loadRecords()
      .then(({ records }) =>
        setNamesById(
          new Map(records.map(({ diffuser }) => [diffuser.id, diffuser.name]))
        )
      );
  }, []);

  return (
    <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
      <OptionRow
        title="Scenario"
        options={SCENARIO_NAMES}
        onSelect={onSelectScenario}
      />
      <Text style={styles.note}>
        The PIN of pin-enabled is {TEST_PIN}. The login code of SA_Locked is{" "}
        {CUSTOM_LOGIN_CODE}.
      </Text>
      <OptionRow
        title="Bluetooth"
        options={[true, false]}
        selected={state.isBluetoothOn}
        getLabel={formatSwitch}
        onSelect={(isBluetoothOn) => setState({ isBluetoothOn })}
      />
      <OptionRow
        title="Permission"
        options={["undetermined", "granted", "denied"] as const}
        selected={state.permission}
        onSelect={(permission) => setState({ permission })}
      />
      <OptionRow
        title="Location"
        options={[true, false]}
        selected={state.isLocationOn}
        getLabel={formatSwitch}
        onSelect={(isLocationOn) => setState({ isLocationOn })}
      />
      <OptionRow
        title="Latency"
        options={["short", "realistic"]}
        selected={
          state.latencies.connectMs === SHORT_LATENCIES.connectMs ?
            "short"
          : "realistic"
        }
        onSelect={(option) =>
          setState({
            latencies:
              option === "short" ? SHORT_LATENCIES : REALISTIC_LATENCIES,
          })
        }
      />
      {floors.length > 1 && (
        <OptionRow
          title="Floor in range"
          options={[null, ...floors]}
          selected={state.floorInRange}
          getLabel={(floor) => String(floor ?? "all")}
          onSelect={(floorInRange) => setState({ floorInRange })}
        />
      )}
      {state.diffusers.map((diffuser) => (
        <DiffuserControls
          key={diffuser.config.id}
          diffuser={diffuser}
          savedName={namesById.get(diffuser.config.id)}
          onSelectFault={(fault) =>
            simulation.setFault(diffuser.config.id, fault)
          }
        />
      ))}
    </ScrollView>
  );
}

export function ControlPanel(props: Props) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={styles.overlay}>
      {isOpen && <PanelContent {...props} />}
      <Pressable
        role="button"
        aria-label="Simulator panel"
        hitSlop={12}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.handle}
      >
        <Text style={styles.handleLabel}>{isOpen ? "×" : "S\nI\nM"}</Text>
      </Pressable>
    </View>
  );
}

const colors = PALETTES.dark;

const styles = StyleSheet.create({
  overlay: { position: "absolute", inset: 0, pointerEvents: "box-none" },
  panel: {
    position: "absolute",
    top: "40%",
    bottom: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.surface,
  },
  content: { gap: 14, padding: 16, paddingRight: 28, paddingBottom: 48 },
  note: { color: colors.textSecondary, fontSize: 13 },
  handle: {
    position: "absolute",
    top: "42%",
    right: 0,
    width: 16,
    minHeight: 56,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.tank2,
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
  },
  handleLabel: { color: colors.onAccent, fontSize: 11, textAlign: "center" },
});
