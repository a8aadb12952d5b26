import { createWriteStream } from "node:fs";
import { mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { pipeline } from "node:stream/promises";
import type { FastifyRequest } from "fastify";
import pLimit, { type LimitFunction } from "p-limit";
import { Refusal } from "../../rules/refusal";

export interface Upload {
  fields: Record<string, string>;
  fileName: string;
  bytes: Buffer;
}

const FORM_LIMITS = { files: 1, fields: 10, fieldSize: 1000 };
/** Room for the fields and boundaries around the file. */
const FORM_BYTES = 64 * 1024;
const UPLOADS_IN_MEMORY = 4;

const everyone = pLimit(UPLOADS_IN_MEMORY);
const lanes = new Map<string, { lane: LimitFunction; uploads: number }>();

/** One at a time for each caller, so that nobody's slow files take every place. */
async function inTurn<Result>(callerId: string, work: () => Promise<Result>): Promise<Result> {
  const own = lanes.get(callerId) ?? { lane: pLimit(1), uploads: 0 };
  lanes.set(callerId, own);
  own.uploads++;
  try {
    return await own.lane(() => everyone(work));
  } finally {
    if (--own.uploads === 0) lanes.delete(callerId);
  }
}

async function spool(request: FastifyRequest, maxBytes: number, path: string) {
  const fields = new Map<string, string>();
  let fileName: string | undefined;
  try {
    for await (const part of request.parts({ limits: { ...FORM_LIMITS, fileSize: maxBytes } })) {
      if (part.type === "field") fields.set(part.fieldname, String(part.value));
      else {
        await pipeline(part.file, createWriteStream(path));
        if (part.file.truncated) throw new Refusal("too_large", { limit: maxBytes });
        fileName = part.filename ?? "";
      }
    }
  } catch (error) {
    // The multipart parser's complaints have no code, unlike the disk's and Fastify's.
    const isSenders = error instanceof Error && (!("code" in error) || error.code === "ECONNRESET");
    throw isSenders ? Refusal.ofField("body", error.message) : error;
  }
  if (fileName === undefined) throw Refusal.ofField("file", "Attach a file");
  return { fields: Object.fromEntries(fields), fileName };
}

/** Receives a form with one file. It waits on disk, so only whole files within the limit reach memory. */
export async function withUpload<Result>(
  request: FastifyRequest,
  maxBytes: number,
  handle: (upload: Upload) => Promise<Result>,
): Promise<Result> {
  if (!request.isMultipart()) throw Refusal.ofField("Content-Type", "Send multipart/form-data");
  if (Number(request.headers["content-length"]) > maxBytes + FORM_BYTES) {
    throw new Refusal("too_large", { limit: maxBytes });
  }
  const folder = await mkdtemp(join(tmpdir(), "library-patron-upload-"));
  try {
    const path = join(folder, "file");
    const form = await spool(request, maxBytes, path);
    return await inTurn(request.caller?.id ?? request.ip, async () =>
      handle({ ...form, bytes: await readFile(path) }),
    );
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
