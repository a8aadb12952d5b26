import { pathOf, printCalls, type PrintFields, type PrintJob } from "@library-patron/contract";
import type { PickedFile } from "../device/filePicker";
import { api } from "./api";
import { act, readPages, upload } from "./endpoints";
import { apiUrlOf, authHeaders } from "./http";

function formOf({ file, ...fields }: { file: PickedFile }) {
  const body = new FormData();
  for (const [name, value] of Object.entries(fields)) body.append(name, String(value));
  file.appendTo(body, "file");
  return { body };
}

export const printingApi = api.enhanceEndpoints({ addTagTypes: ["PrintJobs"] }).injectEndpoints({
  endpoints: (build) => ({
    countPages: upload(build, printCalls.count, formOf),
    sendPrintJob: upload(
      build,
      printCalls.send,
      (order: Required<PrintFields> & { file: PickedFile }) => formOf(order),
      ["PrintJobs"],
    ),
    printJobs: readPages(build, printCalls.list, ["PrintJobs"]),
    cancelPrintJob: act(build, printCalls.cancel, ["PrintJobs"]),
    printQueue: readPages(build, printCalls.queue, ["PrintJobs"]),
    setPrintJobStatus: act(build, printCalls.setStatus, ["PrintJobs"]),
    topUp: act(build, printCalls.topUp),
  }),
});

const EXTENSIONS = { "application/pdf": "pdf", "image/jpeg": "jpg", "image/png": "png" };

/** Its extension follows its content, so that a patron cannot choose what opens it at the desk. */
export const printFileOf = ({ id, fileType }: PrintJob) => ({
  url: apiUrlOf(pathOf(printCalls.file, { id })),
  headers: authHeaders(),
  name: `print-${id}.${EXTENSIONS[fileType]}`,
  type: fileType,
});
