import { useTranslation } from "react-i18next";
import { BluetoothPrompt } from "@/components/bluetooth/BluetoothPrompt";
import { BluetoothStarting } from "@/components/bluetooth/BluetoothStarting";
import { InspectionStatus } from "@/components/bluetooth/InspectionStatus";
import { ScanResults } from "@/components/bluetooth/ScanResults";
import { Button } from "@/components/Button";
import { Hero } from "@/components/Hero";
import { IconRings } from "@/components/IconRings";
import { Screen } from "@/components/Screen";
import { MAX_DIFFUSER_COUNT } from "@/domain/diffuser";
import { useBluetoothStatus } from "@/hooks/bluetooth/use-bluetooth";
import { useDiscovery } from "@/hooks/bluetooth/use-discovery";
import { useRecordCount } from "@/hooks/diffusers/use-records";
import type { ScreenProps } from "./routes";

function Discovery({ navigation, route }: ScreenProps<"AddDiffuser">) {
  const discovery = useDiscovery((diffuser) =>
    navigation.navigate("NameDiffuser", {
      diffuser,
      spaceLabel: route.params.spaceLabel,
    })
  );
  const { inspection } = discovery;

  if (inspection) {
    return (
      <InspectionStatus
        inspection={inspection}
        onConnect={(loginCode) =>
          void discovery.inspectDiffuser(inspection.diffuser, loginCode)
        }
        onCancel={discovery.cancelInspection}
        onShowModels={() => navigation.navigate("About")}
      />
    );
  }

  return (
    <ScanResults
      scan={discovery.scan}
      results={discovery.results}
      onTouchList={discovery.freezeOrder}
      onSelect={(diffuser) => void discovery.inspectDiffuser(diffuser)}
      onRescan={discovery.startDiscovery}
    />
  );
}

export function AddDiffuserScreen(props: ScreenProps<"AddDiffuser">) {
  const { t } = useTranslation();
  const status = useBluetoothStatus();

  if (useRecordCount() >= MAX_DIFFUSER_COUNT) {
    return (
      <Screen
        footer={
          <Button
            variant="secondary"
            label={t("common.back")}
            onPress={props.navigation.goBack}
          />
        }
      >
        <Hero
          isFilling
          illustration={<IconRings icon="list" isMuted />}
          title={t("add.listFull")}
          message={t("errors.limitReached")}
        />
      </Screen>
    );
  }
  if (status === null) {
    return <BluetoothStarting />;
  }
  return status === "ready" ?
      <Discovery {...props} />
    : <BluetoothPrompt status={status} />;
}
