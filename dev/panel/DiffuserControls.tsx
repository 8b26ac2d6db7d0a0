import { useState } from "react";
import { StyleSheet, Text, View } from "react-native";
import { PALETTES } from "@/constants/colors";
import { listStoredSlots } from "../simulation/diffuser-memory";
import {
  FAULTS,
  type Fault,
  type SimulatedDiffuser,
} from "../simulation/simulated-diffuser";
import { OptionRow } from "./OptionRow";

const VISIBLE_LOG_LENGTH = 30;

type Props = {
  diffuser: SimulatedDiffuser;
  savedName: string | undefined;
  onSelectFault: (fault: Fault) => void;
};

export function DiffuserControls({
  diffuser: { config, memory, fault },
  savedName,
  onSelectFault,
}: Props) {
  const [isLogVisible, setIsLogVisible] = useState(false);
  const title = [savedName, config.advertisedName, config.id.slice(-5)]
    .filter(Boolean)
    .join(" · ");
  const lines = [
    `power ${memory.powerFlags & 1 ? "on" : "off"}`,
    ...listStoredSlots(memory).map((slot) => JSON.stringify(slot)),
    ...memory.log.slice(-VISIBLE_LOG_LENGTH),
  ];

  return (
    <View>
      <OptionRow
        title={title}
        options={[...FAULTS, "log"] as const}
        selected={fault}
        onSelect={(option) =>
          option === "log" ?
            setIsLogVisible(!isLogVisible)
          : onSelectFault(option)
        }
      />
      {isLogVisible && <Text style={styles.log}>{lines.join("\n")}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  log: { color: PALETTES.dark.text, fontSize: 12, paddingVertical: 8 },
});
