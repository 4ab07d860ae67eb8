import { splitSentences } from '../recipes/sentences';

/** Paragraphs that were joined without a space: "…for 2 hours.When ready…". */
const LOST_PARAGRAPH_BREAK = new RegExp(
  String.raw`(?<=(?:\p{Ll}{2}|[\d)]|\d ?°?[CFС])[.!]["”»]?),?(?=\p{Lu}[\p{Ll} ])|(?<=\p{Ll}{4}\.|\b(?:in|it|up)\.)(?=\d+ )|(?:^| )• `,
  'u',
);
const MAX_STEP_LENGTH = { only: 300, listed: 900 };
const TARGET_STEP_LENGTH = 220;

function groupSentences(text: string): string[] {
  const groups: string[] = [];
  for (const sentence of splitSentences(text)) {
    const isFitting = (groups.at(-1)?.length ?? Infinity) + sentence.length <= TARGET_STEP_LENGTH;
    groups.push(isFitting ? `${groups.pop()} ${sentence}` : sentence);
  }
  return groups;
}

/** Divides steps that a source joined into one string, at lost paragraph breaks or sentences. */
export function splitRunOnSteps(steps: readonly string[]): string[] {
  const paragraphs = steps.flatMap((step) => step.split(LOST_PARAGRAPH_BREAK)).filter(Boolean);
  const maxLength = MAX_STEP_LENGTH[paragraphs.length === 1 ? 'only' : 'listed'];
  return paragraphs.flatMap((step) => (step.length > maxLength ? groupSentences(step) : step));
}
