import { runInSlices } from "./runInSlices";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function runSlowTask() {
  jest.spyOn(performance, "now").mockReturnValue(performance.now() + 20);
}

describe("runInSlices", () => {
  it("runs nothing before it returns", () => {
    const task = jest.fn();
    runInSlices([task], jest.fn());
    expect(task).not.toHaveBeenCalled();
  });

  it("yields after a slow task, and can be cancelled there", () => {
    const nextTask = jest.fn();
    const cancel = runInSlices([runSlowTask, nextTask], jest.fn());
    jest.runOnlyPendingTimers();
    cancel();
    jest.runAllTimers();
    expect(nextTask).not.toHaveBeenCalled();
  });

  it("resumes after a slow task", () => {
    const nextTask = jest.fn();
    runInSlices([runSlowTask, nextTask], jest.fn());
    jest.runAllTimers();
    expect(nextTask).toHaveBeenCalledTimes(1);
  });

  it("reports a task's error and stops", () => {
    const [nextTask, onError] = [jest.fn(), jest.fn()];
    runInSlices([() => JSON.parse("{"), nextTask], onError);
    jest.runAllTimers();
    expect(onError).toHaveBeenCalledTimes(1);
    expect(nextTask).not.toHaveBeenCalled();
  });
});
