import { renderHook } from "@testing-library/react-native";
import { useScrollToIndex } from "./useScrollToIndex";

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

function renderFailedScroll() {
  const list = { scrollToIndex: jest.fn(), scrollToOffset: jest.fn() };
  const { result, rerender } = renderHook(useScrollToIndex, { initialProps: 50 });
  Object.assign(result.current.listRef, { current: list });
  result.current.handleScrollFailure({ index: 49, averageItemLength: 80 });
  return { list, setRowCount: rerender };
}

test("retries a row that was not measured", () => {
  const { list } = renderFailedScroll();
  jest.runOnlyPendingTimers();
  expect(list.scrollToIndex).toHaveBeenCalledWith({ index: 49, animated: false });
});

test("does not retry once the row is removed", () => {
  const { list, setRowCount } = renderFailedScroll();
  setRowCount(49);
  jest.runOnlyPendingTimers();
  expect(list.scrollToIndex).not.toHaveBeenCalled();
});
