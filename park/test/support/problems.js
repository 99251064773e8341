import assert from 'node:assert/strict';

import { loadPark } from '../../loadPark.js';
import { describeProblem, ParkError } from '../../problems.js';

/** Asserts that findings, as `park check` prints them, match the patterns one for one. */
export function assertFindings(findings, patterns) {
  const lines = findings.map(describeProblem);
  assert.equal(lines.length, patterns.length, lines.join('\n'));
  lines.forEach((line, at) => assert.match(line, patterns[at]));
}

export const assertProblems = (dir, ...patterns) =>
  assert.rejects(loadPark(dir), (error) => {
    if (!(error instanceof ParkError)) throw error;
    assertFindings(error.problems, patterns);
    return true;
  });
