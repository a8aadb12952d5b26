import { useNavigation } from "@react-navigation/native";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { showToast } from "../../../components/overlays/toast";
import { joined } from "../../../components/text/wording";
import type { Outcome } from "../../../hooks/useAction";
import { useLatest } from "../../../hooks/useLatest";
import { useDeskFailureText } from "../useDeskFailureText";
import { usePatronLookup } from "./usePatronLookup";

const KEPT_SCANS = 100;

// A card number may happen to pass as an ISBN.
const NO_COPY = ["unknown_barcode", "barcode_is_isbn"];

export interface ScanInput {
  barcode: string;
  overrideReason?: string;
}

export interface Scan<Answer> {
  id: number;
  input: ScanInput;
  /** Absent while it waits. */
  outcome?: Outcome<Answer>;
}

interface Handlers<Answer> {
  send: (input: ScanInput) => Promise<Outcome<Answer>>;
  /** The barcode was no copy's but a patron's card. */
  onCard: (patronId: string) => void;
}

/** Sends scans one at a time in the order they came, and keeps each one's result, newest first. */
export function useScanQueue<Answer>(handlers: Handlers<Answer>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const textOf = useDeskFailureText();
  const findPatron = usePatronLookup();
  const latest = useLatest(handlers);
  const [scans, setScans] = useState<Scan<Answer>[]>([]);
  const queue = useRef({ waiting: [] as Scan<Answer>[], lastId: 0 }).current;

  // What was scanned behind a card was meant for that patron, not for this screen.
  function handOver(patronId: string) {
    const dropped = queue.waiting.splice(0);
    setScans((all) => all.filter((scan) => !dropped.includes(scan)));
    const barcodes = dropped.slice(1).map(({ input }) => input.barcode);
    if (barcodes.length > 0)
      showToast(t("desk.scan.again", { barcodes: barcodes.join(", ") }), { tone: "caution" });
    latest.current.onCard(patronId);
  }

  async function work() {
    for (let scan = queue.waiting[0]; scan; scan = queue.waiting[0]) {
      const outcome = await latest.current.send(scan.input);
      const noCopy = !outcome.ok && NO_COPY.includes(outcome.failure.code);
      const patronId = noCopy && (await findPatron(scan.input.barcode));
      if (patronId) return handOver(patronId);
      // Staff have moved on, and would take silence for success.
      if (!outcome.ok && !navigation.isFocused())
        showToast(joined(scan.input.barcode, textOf(outcome.failure)), { tone: "bad" });
      const finished = { ...scan, outcome };
      setScans((all) => all.map((each) => (each.id === finished.id ? finished : each)));
      queue.waiting.shift();
    }
  }

  /** Queues a scan, in place of an earlier try of it if one is given. */
  function add(input: ScanInput, earlier?: Scan<Answer>) {
    const scan = { id: ++queue.lastId, input };
    setScans((all) => [scan, ...all.filter(({ id }) => id !== earlier?.id)].slice(0, KEPT_SCANS));
    if (queue.waiting.push(scan) === 1) void work();
  }

  return { scans, add, clear: () => setScans((all) => all.filter(({ outcome }) => !outcome)) };
}

export type ScanQueue<Answer> = ReturnType<typeof useScanQueue<Answer>>;
