import { unescape } from "node:querystring";

/** Posts to a device, which `name` names in errors. A user and password in `url` become Basic auth. */
export async function postToDevice(
  name: string,
  url: string | URL,
  { type, body, signal }: { type: string; body: string | Buffer; signal: AbortSignal },
): Promise<Response> {
  const target = new URL(url);
  const headers = new Headers({ "content-type": type });
  if (target.username || target.password) {
    // Unlike decodeURIComponent, this takes a password's bare % as it stands.
    const login = unescape(`${target.username}:${target.password}`);
    headers.set("authorization", `Basic ${Buffer.from(login).toString("base64")}`);
    target.username = target.password = "";
  }
  const reply = await fetch(target, {
    method: "POST",
    headers,
    body,
    signal,
    redirect: "error",
  }).catch((error: Error) => {
    // The error itself says only "fetch failed".
    const { message, code }: NodeJS.ErrnoException =
      error.cause instanceof Error ? error.cause : error;
    throw new Error(`${name} cannot be reached: ${message || code}`, { cause: error });
  });
  if (reply.ok) return reply;
  await reply.body?.cancel();
  throw new Error(`${name} answered with HTTP ${reply.status}`);
}
