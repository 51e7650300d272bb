const STEP_NUMBER = /(?:^|[,;]?\s)\d[.)]\s+/;
const HEADED_LIST = /^([^:(]+?)\s*(?::\s(.+)|\((.+)\))$/;
/** Marks that separate steps whatever stands between them. */
const STEP_BREAK = /[;；，、→]|->|\s[+/]\s|,?\s(?:and\s)?then\s/i;
/** Marks that separate steps only when a verb follows. */
const CLAUSE_BREAK = /\.\s|\s[-–—]\s/;
// A comma inside a number has no space and a digit after it.
const COMMA = /,(?!\d)/;
const AND = /(?:^|\s)(?:and|&)\s/i;
const CONDITION = /^(?:if|when|once|unless)\s/i;
const UP_TO_LAST_PREPOSITION = /^.*\s(?:to|up|out|off|for|with|in|on|at|from|about)(?=\s)/i;

/** Everyday verbs. They tell "wash and dry" from "fish and chips", and steps from things. */
const VERBS = new Set(
  `add answer ask attach bake book bring build buy call cancel change charge check choose chop clean
  clear collect compare cook copy cut declutter do download draft drop dry dust edit email empty feed
  file fill find finish fix fold gather get go hang install invite iron load make measure mop move
  mow open order pack paint pay phone pick plan post prepare print proofread publish put read record
  renew repair replace reply research return review ring sand save scan schedule sell send set share
  ship sign sort submit sweep take test text thank tidy unpack update upload vacuum visit walk wash
  water wipe wrap write`.split(/\s+/),
);

const wordsOf = (part: string): string[] => part.split(' ');
const isVerb = (word = ''): boolean => VERBS.has(word.toLowerCase());
const isAction = (part: string): boolean => wordsOf(part).length > 1 && isVerb(wordsOf(part)[0]);

function partsOf(text: string, separator: RegExp): string[] {
  return text
    .split(separator)
    .map((part) => part.trim())
    .filter((part) => part !== '');
}

/** "a, b and c". Only the last "and" belongs to the list. */
function itemsOf(text: string): string[] {
  const items = partsOf(text, COMMA);
  return [...items.slice(0, -1), ...partsOf(items.at(-1) ?? '', AND)];
}

/** What the first item says before its thing: "Buy", "Reply to", "Read chapters". */
function leadOf(first: string, others: string[]): string {
  if (others.every((item) => /^\d+$/.test(item))) return wordsOf(first).slice(0, -1).join(' ');
  return UP_TO_LAST_PREPOSITION.exec(first)?.[0] ?? wordsOf(first)[0] ?? '';
}

/** Makes each item stand alone on a card, or gives up: no suggestion beats a garbled one. */
function stepsFromItems(items: string[]): string[] {
  const [first = '', ...others] = items;
  const last = items.at(-1) ?? '';
  if (isAction(last) && items.slice(0, -1).every(isVerb)) {
    const object = wordsOf(last).slice(1).join(' ');
    return items.map((item) => (item === last ? item : `${item} ${object}`));
  }
  if (items.every(isAction)) return items;
  if (items.length < 3) return [];
  if (!isAction(first)) return items.every((item) => wordsOf(item).length <= 3) ? items : [];
  if (others.some(isAction)) return [];
  return [first, ...others.map((item) => `${leadOf(first, others)} ${item}`)];
}

function listedSteps(title: string): string[] {
  const numbered = title.split(STEP_NUMBER);
  if (numbered.length > 2) return numbered.slice(1);
  if (CONDITION.test(title)) return [];

  const [, heading, afterColon, inBrackets] = HEADED_LIST.exec(title) ?? [];
  if (heading) {
    const list = afterColon ?? inBrackets ?? '';
    return COMMA.test(list) ? itemsOf(list).map((item) => `${heading}: ${item}`) : [];
  }
  const steps = partsOf(title, STEP_BREAK);
  if (steps.length > 1) return steps;
  const clauses = partsOf(title, CLAUSE_BREAK);
  return clauses.length > 1 && clauses.every(isAction) ? clauses : stepsFromItems(itemsOf(title));
}

/** The steps that a title lists, or none when it reads as one thing. */
export function stepsIn(title: string): string[] {
  const steps = listedSteps(title.replace(/\.$/, ''));
  return steps.length < 2 ? [] : steps.map((step) => step.charAt(0).toUpperCase() + step.slice(1));
}
