import type { RatedTitle } from './model';
import { easierRating } from './rating';
import { checkTitle } from './title';

export const FEWEST_PIECES = 2;
export const MOST_PIECES = 8;

const STEP_NUMBER = /(?:^|\s)\d[.)]\s+/;
// A comma between digits belongs to a number.
const LIST_BREAK = /\s*(?:,(?!\d)|(?<!\d),|[;，、；،]|→|->|\sthen\s)\s*/i;
const LAST_LINK = /\s(?:and|&|\+)\s/i;
const LEADING_LINK = /^(?:(?:and|then|&)(?:\s+|$))+/i;
const TRAILING_LINK = /\s+and$|\.$/i;
const OBJECT = /^\S+\s+((?:the|a|an|my|our|your|his|her|their|all|some)\s.+)$/i;

/** Everyday verbs. They tell "wash and dry" from "fish and chips", and steps from things. */
const VERBS = new Set(
  `add answer ask attach bake book bring build buy call cancel change charge check choose chop clean
  clear collect compare cook copy cut do download draft drop dry dust edit email empty feed file
  fill find finish fix fold gather get go hang install iron make measure mop move mow open order
  pack paint pay pick plan post prepare print proofread publish put read record renew repair
  replace reply research return review ring sand save scan schedule sell send set share ship sign
  sort submit sweep take test text tidy unpack update upload vacuum walk wash water wipe wrap
  write`.split(/\s+/),
);

const wordsOf = (step: string): string[] => step.split(' ');
const firstWord = (step: string): string => wordsOf(step)[0] ?? '';
const startsWithVerb = (step: string): boolean => VERBS.has(firstWord(step).toLowerCase());
const capitalized = (step: string): string => step.charAt(0).toUpperCase() + step.slice(1);

function tidied(parts: string[]): string[] {
  return parts
    .map((part) => part.trim().replace(LEADING_LINK, '').replace(TRAILING_LINK, ''))
    .filter((part) => part !== '');
}

function listedParts(title: string): string[] {
  const numbered = title.split(STEP_NUMBER);
  if (numbered.length > 2)
    return tidied(numbered.slice(1).map((part) => part.replace(/[,;]$/, '')));

  const parts = tidied(title.split(LIST_BREAK));
  const last = parts.pop() ?? '';
  const tail = tidied(last.split(LAST_LINK));
  const closesList = parts.length > 0 && !title.toLowerCase().includes(' then ');
  return [...parts, ...(closesList || tail.every(startsWithVerb) ? tail : [last])];
}

/** Makes each part stand alone, by sharing the list's one object or its one verb. */
function completed(parts: string[]): string[] {
  const [head = '', ...rest] = parts;
  const object = OBJECT.exec(parts.at(-1) ?? '')?.[1];
  const lead = parts.slice(0, -1);
  if (object && lead.every((part) => VERBS.has(part.toLowerCase()))) {
    return parts.map((part, index) => (index < lead.length ? `${part} ${object}` : part));
  }
  const listsThings = rest.every((part) => !startsWithVerb(part) && wordsOf(part).length <= 2);
  if (startsWithVerb(head) && wordsOf(head).length > 1 && listsThings) {
    return [head, ...rest.map((part) => `${firstWord(head)} ${part}`)];
  }
  return parts;
}

/** The steps that a title lists, or none when it reads as one thing. */
export function stepsIn(title: string): string[] {
  const parts = listedParts(title);
  if (parts.length < FEWEST_PIECES) return [];
  const steps = completed(parts).map(capitalized);
  if (steps.length <= MOST_PIECES) return steps;
  return [...steps.slice(0, MOST_PIECES - 1), steps.slice(MOST_PIECES - 1).join(', ')];
}

export function newPiece(parent: RatedTitle, title = ''): RatedTitle {
  return { title, ...easierRating(parent) };
}

export function suggestPieces(parent: RatedTitle): RatedTitle[] {
  const steps = stepsIn(parent.title);
  return (steps.length > 0 ? steps : ['', '']).map((title) => newPiece(parent, title));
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
