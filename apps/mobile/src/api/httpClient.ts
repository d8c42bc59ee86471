import createClient, { type Client } from "openapi-fetch";

import { SECOND_MS } from "@/utilities/time/duration";

import type { paths } from "./schema";

export type HttpClient = Client<paths>;

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

/** The server answered with an error status. Any other rejection means that no valid answer arrived. */
export class ApiError extends Error {
  constructor(readonly status: number) {
    super(`The server responded with HTTP status ${status}`);
  }
}

export function hasErrorStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}

export function createHttpClient(
  baseUrl: string,
  fetch?: (request: Request) => Promise<Response>
): HttpClient {
  return createClient<paths>({ baseUrl, fetch });
}

/** Aborts the request after REQUEST_TIMEOUT_MS, body included, and rejects with ApiError on an error status. */
export async function sendRequest<Result extends { response: Response }>(
  send: (signal: AbortSignal) => Promise<Result>
): Promise<Result> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const result = await send(controller.signal);
    if (result.response.status >= 400) throw new ApiError(result.response.status);
    return result;
  } finally {
    clearTimeout(timer);
  }
}
