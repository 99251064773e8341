/** `places.csv, row 12: …` for a problem or a warning, which is `{file, row?, cause}`. */
export const describeProblem = ({ file, row, cause }) =>
  `${file}${row ? `, row ${row}` : ''}: ${cause}`;

/** Everything that is wrong with a park folder, so that one round of edits can fix it. */
export class ParkError extends Error {
  constructor(problems, warnings = []) {
    const count = problems.length === 1 ? '1 problem' : `${problems.length} problems`;
    const lines = problems.map((problem) => `  ${describeProblem(problem)}`);
    super(`The park folder has ${count}:\n${lines.join('\n')}`);
    Object.assign(this, { problems, warnings });
  }
}

/** Collects what the readers find. A problem stops the park from loading; a warning does not. */
export function createFindings() {
  const problems = [];
  const warnings = [];
  const noteIn = (list, file) => (cause, row) => {
    list.push({ file, ...(row && { row }), cause });
  };
  return {
    problems,
    warnings,
    /** `{problem(cause, row?), warning(cause, row?)}` for one file. */
    about: (file) => ({ problem: noteIn(problems, file), warning: noteIn(warnings, file) }),
  };
}

export const inReadingOrder = (findings) =>
  findings.toSorted((a, b) => a.file.localeCompare(b.file) || (a.row ?? 0) - (b.row ?? 0));
