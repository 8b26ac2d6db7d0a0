import { screen } from "@testing-library/react-native";
import { getModelProfile } from "@/domain/model-profiles";
import { SIMULATED_MODELS } from "../../dev/simulation/diffuser-config";
import {
  launchApp,
  openDetail,
  openEditor,
  pressControl,
  saveSchedule,
  selectDiscovered,
  toggleWeekdays,
  typeText,
  waitForText,
} from "../helpers/app-driver";

test.each(SIMULATED_MODELS)(
  "%s can be added, scheduled, switched and read back",
  async (model) => {
    const app = await launchApp([{ model }], { permission: "granted" });
    await pressControl("Add diffuser");
    await selectDiscovered(getModelProfile(model).displayName);
    await waitForText("Ready to add");
    await typeText("Name", "Lobby");
    await pressControl("Save");
    await openEditor();
    await toggleWeekdays("Sunday");
    await saveSchedule();
    await pressControl("Power", "switch");
    await waitForText("Switched off");

    await app.restartApp();
    await openDetail();

    expect(app.listDiffuserSlots()).toMatchObject([
      { start: "08:00", end: "20:00", weekdays: 0x7e, level: 1 },
    ]);
    expect(screen.getByText("Daytime · Mon–Sat")).toBeOnTheScreen();
    expect(screen.getByText("Switched off")).toBeOnTheScreen();
  }
);
