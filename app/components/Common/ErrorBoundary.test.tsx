import { fireEvent, render, screen } from "@testing-library/react-native";

import { AppText } from "./AppText";
import { ErrorBoundary } from "./ErrorBoundary";

const RENDER_ERROR = new Error("Render failed");

function renderFailingChild() {
  const onError = jest.fn();
  const child = { shouldThrow: true };
  function Child() {
    if (child.shouldThrow) throw RENDER_ERROR;
    return <AppText>Recovered</AppText>;
  }
  render(
    <ErrorBoundary onError={onError}>
      <Child />
    </ErrorBoundary>,
  );
  return { onError, child };
}

// React logs every error that a boundary catches.
beforeEach(() => jest.spyOn(console, "error").mockImplementation());
afterEach(() => jest.mocked(console.error).mockRestore());

test("a render error is reported", () => {
  expect(renderFailingChild().onError).toHaveBeenCalledWith(RENDER_ERROR);
});

test("a retry mounts the children again", () => {
  renderFailingChild().child.shouldThrow = false;
  fireEvent.press(screen.getByRole("button", { name: "Try again" }));
  expect(screen.getByText("Recovered")).toBeOnTheScreen();
});
