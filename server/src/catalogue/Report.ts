import { MAX_LISTED_PROBLEMS } from "./limits";
import type { Problem, ProblemCode } from "./problems";

export interface Changes {
  added: number;
  changed: number;
  removed: number;
}

export class Report {
  /** The titles and copies of the file that are now in the catalogue. */
  items = 0;
  copies = 0;
  itemChanges: Changes = { added: 0, changed: 0, removed: 0 };
  copyChanges: Changes = { added: 0, changed: 0, removed: 0 };
  problems: Problem[] = [];
  /** Counts also the problems past the number that are listed of each kind. */
  problemCounts: Partial<Record<ProblemCode, number>> = {};

  note(problem: Problem) {
    const count = (this.problemCounts[problem.code] ?? 0) + 1;
    this.problemCounts[problem.code] = count;
    if (count <= MAX_LISTED_PROBLEMS) this.problems.push(problem);
  }
}
