import { useAnnouncement } from "@/hooks/app/use-system";
import { Button } from "../Button";
import { Hero } from "../Hero";
import { IconRings } from "../IconRings";
import { Screen } from "../Screen";
import {
  useBluetoothPrompt,
  type UnavailableStatus,
} from "./use-bluetooth-prompt";

/** Fills a screen that can do nothing without Bluetooth. */
export function BluetoothPrompt({ status }: { status: UnavailableStatus }) {
  const { title, message, actions } = useBluetoothPrompt(status);
  useAnnouncement(title);
  return (
    <Screen
      footer={actions.map((action, index) => (
        <Button
          key={action.label}
          {...action}
          variant={index === 0 ? "primary" : "secondary"}
        />
      ))}
    >
      <Hero
        isFilling
        illustration={
          <IconRings icon="bluetooth" isMuted={status !== "undetermined"} />
        }
        title={title}
        message={message}
      />
    </Screen>
  );
}
