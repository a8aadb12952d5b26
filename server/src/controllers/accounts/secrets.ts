import { hash as digest, randomBytes, randomInt } from "node:crypto";
import { hash, verify } from "@node-rs/argon2";

export const sha256 = (text: string): string => digest("sha256", text, "base64url");

/** Hexadecimal, so that a token fits any header and any book drop's password field. */
export const newToken = (): string => randomBytes(24).toString("hex");

/** Letters and digits that are hard to confuse, with no vowels so that no word appears. */
const READABLE = "34679BCDFGHJKMNPRTVWXY";

export const randomCode = (length: number, alphabet = READABLE): string =>
  Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join("");

// The same password may reach us composed from one keyboard and decomposed from another.
const canonical = (password: string) => password.normalize("NFKC");

/** Argon2id, the library's default, at OWASP's 19 MiB and two passes. */
export const hashPassword = (password: string): Promise<string> =>
  hash(canonical(password), { memoryCost: 19_456, timeCost: 2, parallelism: 1 });

export async function passwordMatches(stored: string | undefined, password: string) {
  if (stored) return verify(stored, canonical(password));
  // Take as long as a real check, so that timing does not tell who has an account.
  await hashPassword(password);
  return false;
}
