import { screen } from "@testing-library/react-native";
import { SCENARIOS } from "../../dev/scenarios/scenarios";
import {
  launchApp,
  pressControl,
  waitForText,
  waitUntil,
} from "../helpers/app-driver";

/** The hotel's ground floor has seven diffusers and covers all four behaviours. */
const DIFFUSER_NUMBERS = [1, 2, 3, 4, 5, 6, 7];

const INTERRUPTIONS = {
  stopped: async () => {
    await pressControl("Stop");
    await waitForText("Done");
  },
  backgrounded: (app) => app.visitBackground(5_000),
  killed: (app) => app.restartApp(),
};

describe.each(Object.keys(INTERRUPTIONS))(
  "a hotel run that is %s",
  (interruption) => {
    test.each(DIFFUSER_NUMBERS)(
      "at diffuser %i keeps every earlier result and reports only confirmed ones",
      async (diffuserNumber) => {
        const app = await launchApp(SCENARIOS.hotel);
        const listContactedIds = () =>
          app.ids.filter(
            (_, index) => app.listCommands("8f", index).length > 0
          );
        await pressControl("All off");
        // Odd diffusers are interrupted after their login, even ones after their power command.
        const opcode = diffuserNumber % 2 === 1 ? "8f" : "2d";
        await waitUntil(
          () =>
            app.ids.filter(
              (_, index) => app.listCommands(opcode, index).length > 0
            ).length >= diffuserNumber
        );
        const finishedCount = listContactedIds().length - 1;

        await INTERRUPTIONS[interruption](app);

        const updatedIds = JSON.parse(
          app.keyValueStore.items.get("bulk-run/0")
        ).run.results.flatMap(({ diffuserId, outcome }) =>
          outcome === "updated" ? [diffuserId] : []
        );
        expect(updatedIds.length).toBeGreaterThanOrEqual(finishedCount);
        expect(
          updatedIds.filter((id) => app.isDiffuserOn(app.ids.indexOf(id)))
        ).toEqual([]);
        expect(
          screen.getByText(new RegExp(`^${updatedIds.length} of 40 updated`))
        ).toBeOnTheScreen();
      }
    );
  }
);
