import axios from "axios";

export const TIMEOUT_MS = 15_000;
export const UPLOAD_TIMEOUT_MS = 120_000;

export const http = axios.create({ timeout: TIMEOUT_MS });

let bearer: string | undefined;

/** Sets the server that calls go to, and the token that they carry. */
export function aimAt(apiUrl: string | undefined, token: string | undefined): void {
  http.defaults.baseURL = apiUrl;
  bearer = token;
}

export const authHeaders = (): Record<string, string> =>
  bearer ? { Authorization: `Bearer ${bearer}` } : {};

/** The full address of a path of the API, for what is not fetched through `http`. */
export const apiUrlOf = (path: string): string => http.getUri({ url: path });

http.interceptors.request.use(
  (config) => {
    config.headers.set(authHeaders());
    return config;
  },
  null,
  { synchronous: true },
);
