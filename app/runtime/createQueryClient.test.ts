import { MutationObserver, type QueryClient } from "@tanstack/react-query";
import { BackendError } from "../services/runRequest";
import { createQueryClient } from "./createQueryClient";

const FAILING_OPERATIONS = {
  query: (client: QueryClient, error: Error) =>
    client.fetchQuery({ queryKey: ["key"], queryFn: () => Promise.reject(error), retry: false }),
  mutation: (client: QueryClient, error: Error) =>
    new MutationObserver(client, { mutationFn: () => Promise.reject(error) }).mutate(),
};

describe.each(Object.entries(FAILING_OPERATIONS))("a failed %s", (_, runOperation) => {
  async function listReportedErrors(error: Error) {
    const reportedErrors: unknown[] = [];
    const client = createQueryClient((reported) => reportedErrors.push(reported));
    await expect(runOperation(client, error)).rejects.toBe(error);
    client.clear();
    return reportedErrors;
  }

  test("reports an unexpected error", async () => {
    const error = new TypeError("route is undefined");
    expect(await listReportedErrors(error)).toEqual([error]);
  });

  test("does not report a BackendError", async () => {
    expect(await listReportedErrors(new BackendError("unavailable"))).toEqual([]);
  });
});
