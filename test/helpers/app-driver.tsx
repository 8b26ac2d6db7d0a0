import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { App } from "@/App";
import { createEnvironment } from "./environment";
import { advanceTime } from "./fake-time";

const POLL_INTERVAL_MS = 250;
const MAX_WAIT_MS = 10 * 60_000;

/** React commits only when `act` ends, so time advances in short steps. */
export async function waitMs(durationMs) {
  for (
    let elapsedMs = 0;
    elapsedMs < durationMs;
    elapsedMs += POLL_INTERVAL_MS
  ) {
    await act(() =>
      advanceTime(Math.min(POLL_INTERVAL_MS, durationMs - elapsedMs))
    );
  }
}

export async function waitUntil(isDone, description = "the condition") {
  for (
    let elapsedMs = 0, stepMs = POLL_INTERVAL_MS;
    !isDone();
    elapsedMs += stepMs
  ) {
    if (elapsedMs > MAX_WAIT_MS)
      throw new Error(
        `timed out waiting for ${description}; visible texts: ${listTexts().join(" | ")}`
      );
    stepMs = Math.max(POLL_INTERVAL_MS, Math.floor(elapsedMs / 20));
    await act(() => advanceTime(stepMs));
  }
}

export function listTexts() {
  return screen.queryAllByText(/./).map((element) => element.children.join(""));
}

export function waitForText(text) {
  return waitUntil(
    () => screen.queryAllByText(text).length > 0,
    `text ${text}`
  );
}

/** Applies a change from outside the app and lets its effects settle. */
export async function applyChange(change) {
  await act(async () => void change());
  await waitMs(1);
}

export function getControl(name, role = "button") {
  // A dialog is rendered after the screen under it.
  return screen.getAllByRole(role, { name }).at(-1);
}

export function pressControl(name, role?) {
  const control = getControl(name, role);
  return applyChange(() => fireEvent.press(control));
}

export function typeText(label, text) {
  const input = screen.getByLabelText(label);
  return applyChange(() => fireEvent.changeText(input, text));
}

export function selectSegment(label) {
  if (Platform.OS === "android") return pressControl(label);
  const [control] = screen.root.findAll(
    (node) =>
      typeof node.type === "string" && node.props.values?.includes(label)
  );
  return applyChange(() =>
    fireEvent(control, "change", {
      nativeEvent: {
        selectedSegmentIndex: control.props.values.indexOf(label),
      },
    })
  );
}

export function moveSlider(label, value) {
  const slider = screen.getByLabelText(label);
  return applyChange(() => fireEvent(slider, "valueChange", value));
}

/** Presses the native header's back button. */
export function goBack() {
  const topScreen = screen.root
    .findAll((node) => node.props.onHeaderBackButtonClicked)
    .at(-1);
  return applyChange(() => topScreen.props.onHeaderBackButtonClicked());
}

const matchPrefix = (prefix) =>
  new RegExp(`^${prefix.replace(/[.*+?^${}()|[\]\\]/g, "\\$&")},`);

export const getRow = (name) => getControl(matchPrefix(name));
export const pressRow = (name) => pressControl(matchPrefix(name));
export const getRowLabel = (name) => getRow(name).props.accessibilityLabel;
export const getTimeCell = (number, field) => getRow(`Slot ${number} ${field}`);

export async function openDetail(name = "Lobby") {
  await pressRow(name);
  await waitForText("Connected");
}

export async function openEditor(name?) {
  await openDetail(name);
  await pressControl("Edit schedule");
}

export async function setTime(number, field, time) {
  await pressRow(`Slot ${number} ${field}`);
  await pressControl(`Hour ${time.slice(0, 2)}`, "radio");
  await pressControl(`Minute ${time.slice(3)}`, "radio");
}

export async function setSlot(number, start, end) {
  await setTime(number, "start", start);
  await setTime(number, "end", end);
}

export async function toggleWeekdays(...names) {
  for (const name of names) await pressControl(name, "checkbox");
}

export async function saveSchedule() {
  await pressControl("Save");
  await waitForText("Schedule saved and confirmed by the diffuser");
}

export async function selectDiscovered(title) {
  await waitForText(title);
  await pressRow(title);
}

export async function enterPin(pin) {
  for (const digit of pin) await pressControl(digit);
}

/** Renders the whole app over `environment`. */
export async function renderApp(environment) {
  let appProcess;

  async function startProcess() {
    appProcess = environment.createProcess();
    render(<App services={appProcess.services} />);
    await waitMs(1);
  }

  function killApp() {
    appProcess.markKilled();
    screen.unmount();
  }

  await startProcess();
  return {
    ...environment,
    killApp,
    startProcess,
    getTransport: () => appProcess.transport,
    setFault: (fault, index?) =>
      applyChange(() => environment.setFault(fault, index)),
    setSimulation: (changes) =>
      applyChange(() => environment.simulation.store.setState(changes)),
    emitAppState: (state) =>
      applyChange(() => environment.system.emitAppState(state)),

    /** `elapsedMs` passes while the app is closed. */
    restartApp: async (elapsedMs = 0) => {
      killApp();
      jest.setSystemTime(Date.now() + elapsedMs);
      await startProcess();
    },

    visitBackground: async (elapsedMs) => {
      await act(async () => environment.system.emitAppState("background"));
      jest.setSystemTime(Date.now() + elapsedMs);
      await applyChange(() => environment.system.emitAppState("active"));
    },
  };
}

/** `scenario` is a scenario or its list of samples. */
export async function launchApp(scenario, options?) {
  return renderApp(
    await createEnvironment(
      Array.isArray(scenario) ? { samples: scenario } : scenario,
      options
    )
  );
}
