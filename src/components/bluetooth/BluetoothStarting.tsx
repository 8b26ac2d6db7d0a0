import { useTranslation } from "react-i18next";
import { Hero } from "../Hero";
import { IconRings } from "../IconRings";
import { Screen } from "../Screen";

/** Fills a screen until the Bluetooth status is known. */
export function BluetoothStarting() {
  const { t } = useTranslation();
  return (
    <Screen>
      <Hero
        illustration={<IconRings icon="bluetooth" isPulsing />}
        title={t("add.starting")}
      />
    </Screen>
  );
}
