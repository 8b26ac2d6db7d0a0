import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { DiscoveredDiffuser } from "@/bluetooth/diffuser-link";
import { CARD_GAP } from "@/constants/layout";
import type { ScanState } from "@/context/discovery-store";
import { useCountdown } from "@/hooks/app/use-countdown";
import { useAnnouncement, useSystem } from "@/hooks/app/use-system";
import { useAllRecords } from "@/hooks/diffusers/use-records";
import { Button } from "../Button";
import { Hero } from "../Hero";
import { IconRings } from "../IconRings";
import { Screen } from "../Screen";
import { DiscoveredRow } from "./DiscoveredRow";

type Props = {
  scan: ScanState;
  results: DiscoveredDiffuser[];
  onTouchList: () => void;
  onSelect: (diffuser: DiscoveredDiffuser) => void;
  onRescan: () => void;
};

function ScanHeading({
  scan,
  resultCount,
  newCount,
}: {
  scan: ScanState;
  resultCount: number;
  newCount: number;
}) {
  const { t } = useTranslation();
  const seconds = useCountdown(scan.status === "scanning" ? scan.endsAt : null);

  function getTexts(): { title: string; message: string } {
    if (scan.status === "scanning") {
      return {
        title: t("add.scanning"),
        message:
          scan.endsAt === null ?
            t("add.starting")
          : t("add.secondsLeft", { seconds }),
      };
    }
    if (scan.status === "failed") {
      return scan.errorCode === "locationOff" ?
          {
            title: t("bluetooth.locationOff.title"),
            message: t("bluetooth.locationOff.message"),
          }
        : {
            title: t("add.scanFailed"),
            message: t(`errors.${scan.errorCode}`, { name: "" }),
          };
    }
    if (resultCount === 0)
      return { title: t("add.noneFound"), message: t("add.noneFoundMessage") };
    return newCount > 0 ?
        { title: t("add.choose"), message: t("add.chooseMessage") }
      : { title: t("add.allAdded"), message: t("add.noneFoundMessage") };
  }

  const texts = getTexts();
  const isScanning = scan.status === "scanning";
  const isDeadEnd = !isScanning && resultCount === 0;
  useAnnouncement(texts.title);

  return (
    <Hero
      {...texts}
      isFilling={isDeadEnd}
      illustration={
        <IconRings
          icon="bluetooth"
          isPulsing={isScanning}
          isMuted={isDeadEnd}
        />
      }
    />
  );
}

export function ScanResults({
  scan,
  results,
  onTouchList,
  onSelect,
  onRescan,
}: Props) {
  const { t } = useTranslation();
  const system = useSystem();
  const savedIds = new Set(useAllRecords().map((record) => record.diffuser.id));
  const newResults = results.filter(({ id }) => !savedIds.has(id));
  const isLocationOff =
    scan.status === "failed" && scan.errorCode === "locationOff";

  return (
    <Screen
      footer={
        scan.status !== "scanning" && (
          <>
            {isLocationOff && (
              <Button
                label={t("bluetooth.openSettings")}
                onPress={system.openLocationSettings}
              />
            )}
            <Button
              label={t("add.scanAgain")}
              icon="refresh"
              variant={
                newResults.length > 0 || isLocationOff ? "secondary" : "primary"
              }
              onPress={onRescan}
            />
          </>
        )
      }
    >
      <ScanHeading
        scan={scan}
        resultCount={results.length}
        newCount={newResults.length}
      />
      <View onTouchStart={onTouchList} style={styles.results}>
        {[...newResults, ...results.filter(({ id }) => savedIds.has(id))].map(
          (diffuser) => (
            <DiscoveredRow
              key={diffuser.id}
              diffuser={diffuser}
              onPress={() => onSelect(diffuser)}
            />
          )
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ results: { gap: CARD_GAP } });
