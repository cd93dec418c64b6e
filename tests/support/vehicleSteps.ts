import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { pressButton } from "./trips";

/** Fills in and saves the open Vehicle screen. `fields` maps a label to its text. */
export async function saveVehicle(fields: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(fields)) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
  }
  await pressButton("Save vehicle");
  await waitFor(() => expect(screen.queryByText("Save vehicle")).toBeNull());
}
