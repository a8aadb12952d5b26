import { type Problem, PROBLEM_HEADINGS, type ProblemCode, quoted } from "./problems";
import type { Changes, Report } from "./Report";

/** A whole column of rounded ISBNs should not bury the records that were left out. */
const SHOWN_OF_MINOR_KINDS = 10;
const MINOR_KINDS: ProblemCode[] = ["no_barcode", "bad_isbn", "bad_url", "bad_value"];

const figure = (count: number) => count.toLocaleString("en");

const tally = (name: string, count: number, { added, changed, removed }: Changes) =>
  `${name}: ${figure(count)} (${figure(added)} new, ${figure(changed)} changed)` +
  (removed ? `; ${figure(removed)} removed` : "");

function lineOf({ record, title, message }: Problem): string {
  const subject = [record && `#${record}`, title && quoted(title)].filter(Boolean).join(" ");
  return `  ${subject && `${subject}: `}${message}`;
}

export function reportText(report: Report, dryRun: boolean): string {
  const lines: string[] = [];
  for (const [code, heading] of Object.entries(PROBLEM_HEADINGS) as [ProblemCode, string][]) {
    const count = report.problemCounts[code];
    if (!count) continue;
    const listed = report.problems.filter((problem) => problem.code === code);
    const shown = MINOR_KINDS.includes(code) ? listed.slice(0, SHOWN_OF_MINOR_KINDS) : listed;
    lines.push(`${heading} (${figure(count)})`, ...shown.map(lineOf));
    if (count > shown.length) {
      lines.push(
        `  and ${figure(count - shown.length)} more${listed.length > shown.length ? ", which --json lists" : ""}`,
      );
    }
    lines.push("");
  }
  lines.push(
    tally("Titles", report.items, report.itemChanges),
    tally("Copies", report.copies, report.copyChanges),
  );
  if (dryRun) lines.push("This was a dry run: nothing has changed.");
  return lines.join("\n");
}
