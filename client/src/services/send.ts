import { pathOf, type Call } from "@library-patron/contract";
import type { BaseQueryFn } from "@reduxjs/toolkit/query";
import { connectionLost, serverAnswered } from "../store/connection";
import { sessionExpired } from "../store/session";
import { failureOf, isUnanswered, type Failure } from "./failure";
import { authHeaders, http, TIMEOUT_MS, UPLOAD_TIMEOUT_MS } from "./http";

export interface Request {
  call: Call;
  params?: Record<string, unknown>;
  query?: object;
  body?: unknown;
  idempotencyKey?: string;
  timeout?: number;
}

export const send: BaseQueryFn<Request, unknown, Failure> = async (
  request,
  { dispatch, signal },
) => {
  const { call, params, query, body, idempotencyKey } = request;
  const isUpload = body instanceof FormData;
  const sentAs = authHeaders().Authorization;
  try {
    const { data } = await http.request<unknown>({
      method: call.method,
      url: pathOf(call, params),
      params: query,
      data: body,
      headers: {
        "Idempotency-Key": idempotencyKey,
        // Without a type of its own, axios on a phone labels form data and empty bodies as URL-encoded.
        "Content-Type": isUpload ? "multipart/form-data" : body !== undefined && "application/json",
      },
      timeout: request.timeout ?? (isUpload ? UPLOAD_TIMEOUT_MS : TIMEOUT_MS),
      signal,
    });
    if (typeof data !== "object") throw new Error("Not the API's answer: a Wi-Fi sign-in page?");
    dispatch(serverAnswered());
    return { data };
  } catch (thrown) {
    const error = failureOf(thrown);
    if (!isUnanswered(error)) dispatch(serverAnswered());
    // After an action's lost reply, the reload that follows shows whether the server is there.
    else if (call.method === "GET" && !signal.aborted) dispatch(connectionLost());

    const sameSession = sentAs !== undefined && sentAs === authHeaders().Authorization;
    if (error.code === "unauthenticated" && sameSession) dispatch(sessionExpired());
    return { error };
  }
};
