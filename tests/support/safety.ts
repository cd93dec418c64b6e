import { act, fireEvent, screen } from "@testing-library/react-native";
import type { PositionFix } from "../../domain/schemas/position";
import type { TestDevice } from "./renderApp";
import { pressButton } from "./trips";

const NEAR_OODNADATTA = { lat: -27.9012, lng: 135.8104 };

export async function openSafety() {
  await pressButton("Safety");
  await screen.findByTestId("safety-screen");
}

export async function sendFix(device: TestDevice, fix: Partial<PositionFix> = {}) {
  await act(async () => device.location.emitFix({ ...NEAR_OODNADATTA, ...fix }));
}

/** Goes from Safety to a checklist. */
export async function openChecklist(title: string) {
  await pressButton(new RegExp(`^${title} checklist`));
  await screen.findByTestId("checklist-screen");
}

export async function tickItem(name: string | RegExp) {
  fireEvent.press(await screen.findByRole("checkbox", { name, checked: false }));
  await screen.findByRole("checkbox", { name, checked: true });
}

export async function addChecklistItem(text: string) {
  fireEvent.changeText(screen.getByLabelText("New item"), text);
  await pressButton("Add item");
  await screen.findByRole("checkbox", { name: text });
}
