import { AxiosError, AxiosHeaders } from "axios";
import { toApiError } from "./apiError";

it("names the timeout of the request that timed out", () => {
  const config = { timeout: 120_000, headers: new AxiosHeaders() };

  const error = toApiError(new AxiosError("timeout", "ECONNABORTED", config));

  expect(error.message).toBe("The server did not answer within 120 seconds. Try again.");
});
