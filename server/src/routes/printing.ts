import { createHash } from "node:crypto";
import { MAX_PRINT_BYTES, printCalls, printFields } from "@library-patron/contract";
import { performAction, performRead } from "../controllers/perform";
import { topUp } from "../controllers/printing/balance";
import { examineDocument } from "../controllers/printing/documents";
import { listOwnJobs, listPrintQueue, loadJobFile } from "../controllers/printing/jobs";
import { cancelOwnJob, queueJob, setJobStatus } from "../controllers/printing/ordering";
import { Refusal } from "../rules/refusal";
import type { Routes } from "./http/api";
import { limitByCaller } from "./http/rateLimits";
import { withUpload } from "./http/uploads";

function checkedFields(fields: Record<string, string>) {
  const { data, error } = printFields.safeParse(fields);
  if (data) return data;
  const [issue] = error.issues;
  throw Refusal.ofField(String(issue?.path[0]), issue?.message ?? "Not valid");
}

export const printRoutes: Routes = (api) => {
  const { library } = api;

  api.custom(
    printCalls.count,
    ({ request }) => withUpload(request, MAX_PRINT_BYTES, ({ bytes }) => examineDocument(bytes)),
    limitByCaller(60, 10),
  );
  api.custom(
    printCalls.send,
    ({ request, caller, key }) =>
      withUpload(request, MAX_PRINT_BYTES, async ({ fields, fileName, bytes }) => {
        const order = checkedFields(fields);
        const document = await examineDocument(bytes);
        const digest = () => createHash("sha256").update(bytes).digest("hex");
        return performAction(
          library,
          caller,
          (scope) => queueJob(scope, fileName, document, order),
          key === undefined ? undefined : { key, request: [printCalls.send.path, order, digest()] },
        );
      }),
    limitByCaller(60, 10),
  );
  api.read(printCalls.list, (scope, { query }) => listOwnJobs(scope, query));
  api.action(printCalls.cancel, (scope, { params }) => cancelOwnJob(scope, params.id));

  api.read(printCalls.queue, async (scope, { query }) => ({
    ...(await listPrintQueue(scope, query)),
    automatic: library.printer !== undefined,
  }));
  api.custom(printCalls.file, async ({ caller, params, reply }) => {
    const file = await performRead(library, caller, (scope) => loadJobFile(scope, params.id));
    return reply
      .type(file.fileType)
      .headers({ "content-disposition": "attachment", "x-content-type-options": "nosniff" })
      .send(file.bytes);
  });
  api.action(printCalls.setStatus, (scope, { params, body }) =>
    setJobStatus(scope, params.id, body.status),
  );
  api.action(printCalls.topUp, (scope, { params, body }) => topUp(scope, params.id, body.cents));
};
