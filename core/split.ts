import type { RatedTitle } from './model';
import { easierRating } from './rating';
import { stepsIn } from './steps';
import { checkTitle } from './title';

export const FEWEST_PIECES = 2;
export const MOST_PIECES = 8;

export function newPiece(parent: RatedTitle, title = ''): RatedTitle {
  return { title, ...easierRating(parent) };
}

export function suggestPieces(parent: RatedTitle): RatedTitle[] {
  const steps = stepsIn(parent.title);
  const overflow = steps.splice(MOST_PIECES - 1).join(', ');
  const titles = steps.length > 0 ? [...steps, overflow].filter(Boolean) : ['', ''];
  return titles.map((title) => newPiece(parent, title));
}

export type PiecesCheck = {
  /** Null while Save is blocked. Blank rows are left out. */
  pieces: RatedTitle[] | null;
  rowProblems: (string | null)[];
  problem: string | null;
};

export function checkPieces(rows: readonly RatedTitle[]): PiecesCheck {
  const checked = rows.map((row) => ({ row, ...checkTitle(row.title) }));
  const written = checked.filter(({ length }) => length > 0);
  const tooLong = checked.findIndex(({ length, problem }) => length > 0 && problem !== null);
  let problem: string | null = null;
  if (tooLong >= 0) problem = `Piece ${tooLong + 1} is too long.`;
  else if (written.length < FEWEST_PIECES) problem = 'Write at least two pieces.';
  return {
    pieces: problem === null ? written.map(({ row, title }) => ({ ...row, title })) : null,
    rowProblems: checked.map((one) => (one.length > 0 ? one.problem : null)),
    problem,
  };
}
