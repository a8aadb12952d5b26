export const LOOPBACK = "127.0.0.1";

export const isLoopback = (host: string) => [LOOPBACK, "::1", "localhost"].includes(host);

export const webAddress = (host: string, port: number) =>
  `http://${host.includes(":") ? `[${host}]` : host}:${port}`;
