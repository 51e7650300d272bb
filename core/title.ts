import { splitGraphemes } from 'unicode-segmenter/grapheme';

const TITLE_LIMIT = 120;
/** Room for 120 of the longest emoji. Beyond it lie only piles of combining marks. */
const CODE_UNIT_LIMIT = TITLE_LIMIT * 20;

const BYTE_ORDER_MARKS = /\uFEFF/g;
const GAPS = /[\s\p{Cc}]+/gu;
const INVISIBLE = /^[\p{Default_Ignorable_Code_Point}\u2800]+$/u;
const BLANK = /^[ \p{Default_Ignorable_Code_Point}\u2800]+$/u;

export type TitleCheck = { title: string; length: number; problem: string | null };

function problemWith(title: string, length: number): string | null {
  if (length === 0) return 'Give the task a title.';
  if (length > TITLE_LIMIT) {
    return `The title has ${length} characters. Shorten it to ${TITLE_LIMIT} or fewer.`;
  }
  if (title.length > CODE_UNIT_LIMIT) return 'The title has too many accents or hidden marks.';
  return null;
}

/** Tidies typed or pasted text into one line and measures it in visible characters. */
export function checkTitle(typed: string): TitleCheck {
  // Trimming whole characters keeps the invisible parts of an emoji with it.
  const characters = [...splitGraphemes(typed.replace(BYTE_ORDER_MARKS, '').replace(GAPS, ' '))];
  const inked = characters.map((character) => !BLANK.test(character));
  const kept = characters.slice(inked.indexOf(true), inked.lastIndexOf(true) + 1);
  const title = kept.join('');
  const length = kept.filter((character) => !INVISIBLE.test(character)).length;
  return { title, length, problem: problemWith(title, length) };
}
