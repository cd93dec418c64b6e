import { fireEvent, render, screen, waitFor, within } from "@testing-library/react-native";
import { loadAsync } from "expo-font";
import { Modal } from "react-native";

import { FONT_ASSETS } from "../../constants/fonts";
import { ToastProvider, useToast } from "../../contexts/ToastContext";
import { ActionSheet } from "./ActionSheet";
import { Button } from "./Button";
import { ConfirmDialog } from "./ConfirmDialog";
import { Sheet } from "./Sheet";

function ToastTrigger({ onUndo }) {
  const { showToast } = useToast();
  const action = { label: "Undo", onPress: onUndo };
  return <Button label="Delete" onPress={() => showToast({ message: "Stop deleted", action })} />;
}

beforeAll(() => loadAsync(FONT_ASSETS));

test("Android's back button closes a sheet", () => {
  const onClose = jest.fn();
  render(
    <Sheet visible title="Rename" onClose={onClose}>
      {null}
    </Sheet>,
  );
  fireEvent(screen.UNSAFE_getByType(Modal), "requestClose");
  expect(onClose).toHaveBeenCalledTimes(1);
});

test("a sheet keeps iOS in landscape", () => {
  render(
    <Sheet visible title="Rename" onClose={jest.fn()}>
      {null}
    </Sheet>,
  );
  expect(screen.UNSAFE_getByType(Modal).props.supportedOrientations).toContain("landscape");
});

test("Android's back button cancels a dialog", () => {
  const onCancel = jest.fn();
  render(
    <ConfirmDialog
      visible
      title="Delete?"
      confirmLabel="Delete"
      onConfirm={jest.fn()}
      onCancel={onCancel}
    />,
  );
  fireEvent(screen.UNSAFE_getByType(Modal), "requestClose");
  expect(onCancel).toHaveBeenCalledTimes(1);
});

test("an action sheet closes before its action runs", async () => {
  const events = [];
  const actions = [{ label: "Share", onPress: () => events.push("action") }];
  render(
    <ActionSheet visible title="Trip" actions={actions} onClose={() => events.push("close")} />,
  );
  fireEvent.press(screen.getByRole("button", { name: "Share" }));
  await waitFor(() => expect(events).toEqual(["close", "action"]));
});

test("a toast's action runs and dismisses the toast", () => {
  const onUndo = jest.fn();
  render(<ToastTrigger onUndo={onUndo} />, { wrapper: ToastProvider });
  fireEvent.press(screen.getByRole("button", { name: "Delete" }));
  fireEvent.press(screen.getByRole("button", { name: "Undo" }));
  expect(onUndo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText("Stop deleted")).toBeNull();
});

test("a toast shows inside an open sheet, which would otherwise cover it", () => {
  render(
    <Sheet visible title="Stop" onClose={jest.fn()}>
      <ToastTrigger onUndo={jest.fn()} />
    </Sheet>,
    { wrapper: ToastProvider },
  );
  fireEvent.press(screen.getByRole("button", { name: "Delete" }));
  expect(within(screen.UNSAFE_getByType(Modal)).getByText("Stop deleted")).toBeOnTheScreen();
});
