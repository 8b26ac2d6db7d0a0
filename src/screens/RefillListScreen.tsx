import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { BluetoothNotice } from "@/components/bluetooth/BluetoothNotice";
import { HelpText } from "@/components/HelpText";
import { RefillRow } from "@/components/oil/RefillRow";
import { ScreenFrame, SCROLL_PROPS } from "@/components/Screen";
import { CARD_GAP } from "@/constants/layout";
import { calculateNeededMl } from "@/domain/tank-status";
import { useAllTanks } from "@/hooks/oil/use-all-tanks";

export function RefillListScreen() {
  const { t } = useTranslation();
  const tanks = useAllTanks();
  // The order is fixed on opening, so that a filled row stays in view with its result.
  const [rows] = useState(tanks);
  const lowTanks = tanks.filter((status) => status.isLow);
  const volume = lowTanks.reduce(
    (sum, status) => sum + calculateNeededMl(status),
    0
  );

  return (
    <ScreenFrame>
      <FlatList
        {...SCROLL_PROPS}
        data={rows}
        keyExtractor={({ diffuserId, tank }) => `${diffuserId}/${tank}`}
        renderItem={({ item }) => (
          <RefillRow diffuserId={item.diffuserId} tank={item.tank} />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <BluetoothNotice />
            <HelpText>
              {lowTanks.length > 0 ?
                t("refillList.summary", { volume })
              : t("refillList.allGood")}
            </HelpText>
          </View>
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ header: { gap: CARD_GAP } });
