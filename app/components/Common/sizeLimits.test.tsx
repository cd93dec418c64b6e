import { render, screen } from "@testing-library/react-native";
import { loadAsync } from "expo-font";

import { FONT_ASSETS } from "../../constants/fonts";
import { MinTouchTargetContext } from "../../contexts/MinTouchTargetContext";
import { AppText } from "./AppText";
import { CompactText } from "./CompactText";
import { ConfirmDialog } from "./ConfirmDialog";
import { Sheet } from "./Sheet";

function renderWithDrivingTargets(element) {
  render(<MinTouchTargetContext value={56}>{element}</MinTouchTargetContext>);
}

beforeAll(() => loadAsync(FONT_ASSETS));

test("a sheet's close button takes the enclosing minimum touch target", () => {
  renderWithDrivingTargets(
    <Sheet visible title="Options" onClose={jest.fn()}>
      {null}
    </Sheet>,
  );
  expect(screen.getByRole("button", { name: "Close" })).toHaveStyle({ width: 56, height: 56 });
});

test("a dialog's buttons take the enclosing minimum touch target", () => {
  renderWithDrivingTargets(
    <ConfirmDialog
      visible
      title="Skip Marree?"
      confirmLabel="Skip"
      onConfirm={jest.fn()}
      onCancel={jest.fn()}
    />,
  );
  expect(screen.getByRole("button", { name: "Skip" })).toHaveStyle({ minHeight: 56 });
});

test("CompactText limits the font scale to 1.4", () => {
  render(
    <CompactText>
      <AppText>Marree</AppText>
    </CompactText>,
  );
  expect(screen.getByText("Marree")).toHaveProp("maxFontSizeMultiplier", 1.4);
});

test("the content of a sheet opened from compact text scales to 2", () => {
  render(
    <CompactText>
      <Sheet visible title="Options" onClose={jest.fn()}>
        <AppText>Marree</AppText>
      </Sheet>
    </CompactText>,
  );
  expect(screen.getByText("Marree")).toHaveProp("maxFontSizeMultiplier", 2);
});
