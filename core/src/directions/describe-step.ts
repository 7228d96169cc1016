import { createTranslator, type Language } from '../i18n';
import type { Step } from './step';
import { DIRECTION_STRINGS } from './strings';

const translate = createTranslator(DIRECTION_STRINGS);

/** The instruction for `step` as a sentence, such as "At Silk Board, turn left onto Hosur Road". */
export function describeStep(step: Step, language: Language): string {
  const instruction = buildInstruction(step, language);
  return language === 'en'
    ? instruction.charAt(0).toUpperCase() + instruction.slice(1)
    : instruction;
}

function buildInstruction(step: Step, language: Language): string {
  const { maneuver, roadName, placeName } = step;
  const road = roadName === null ? {} : { context: 'named', road: roadName };
  switch (maneuver) {
    case 'depart':
      return translate(language, maneuver, { ...road, heading: describeHeading(step, language) });
    case 'via':
    case 'arrive':
      return translate(language, maneuver, {
        ...road,
        heading: describeHeading(step, language),
        place: placeName ?? translate(language, `unnamed.${maneuver}`),
      });
    case 'roundabout':
      return translate(language, maneuver, { ...road, exit: describeExit(step, language) });
    default: {
      const instruction = translate(language, maneuver, road);
      if (placeName === null) return instruction;
      return translate(language, 'atPlace', { place: placeName, instruction });
    }
  }
}

function describeHeading({ heading }: Step, language: Language): string {
  return translate(language, `headings.${heading}`);
}

function describeExit({ exitNumber }: Step, language: Language): string {
  const key =
    exitNumber !== null && exitNumber in DIRECTION_STRINGS.en.exits ? exitNumber : 'other';
  return translate(language, `exits.${key}`, { number: exitNumber });
}
