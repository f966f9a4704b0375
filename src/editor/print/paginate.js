import {fillColumns} from './columns';
import {Flow} from './flow';
import {Sheet} from './sheet';

const REMAINDERS = {evenPage: 0, oddPage: 1};

const runsOn = (section, {setup}) =>
  ['continuous', 'nextColumn'].includes(section?.setup.start) &&
  section.setup.width === setup.width;

const needsBlankPage = ({start, firstNumber}, lastSheet) =>
  firstNumber === null && REMAINDERS[start] === lastSheet.number % 2;

/** Cuts a printout into pages. Each Sheet is yielded when it is full, while still on the stage. */
export function* paginate(printout, stage) {
  let sheet = null;
  let isEnded = true;

  function* turnPage(section, isFirst) {
    if (sheet) {
      yield sheet;
    }
    const number =
      (isFirst ? section.setup.firstNumber : null) ?? (sheet?.number ?? 0) + 1;
    const carriedNotes = sheet?.overflowingNotes ?? [];
    sheet = new Sheet(stage, printout, section, {
      number,
      isFirst,
      carriedNotes,
    });
  }

  for (const [index, section] of printout.sections.entries()) {
    const flow = new Flow(section.blocks);
    const isBalanced = runsOn(printout.sections[index + 1], section);
    if (sheet && needsBlankPage(section.setup, sheet)) {
      yield* turnPage({setup: sheet.section.setup});
    }
    if (isEnded || !runsOn(section, sheet)) {
      yield* turnPage(section, true);
    }
    isEnded = fillColumns(sheet.addColumns(section), flow, {isBalanced});
    while (flow.next || sheet.overflowingNotes.length > 0) {
      yield* turnPage(section);
      isEnded = fillColumns(sheet.addColumns(section), flow, {isBalanced});
    }
  }
  yield sheet;
}
