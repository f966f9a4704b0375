import groupBy from 'lodash-es/groupBy';
import {Fragment} from 'prosemirror-model';
import {buildText} from '../../formats/document/build';
import {runPropsOf, withRunProps} from '../../formats/document/runs';
import {visibleText} from '../../formats/document/visible_text';
import {withoutRevisions} from '../../formats/docx/props';

function replaceInParagraph(tr, matches, text) {
  const {doc} = tr;
  const between = (from, to) => doc.slice(from, to).content.content;
  const content = matches.flatMap(({from, to}, index) => {
    const replaced = between(from, to);
    const markSet = replaced[0].marks;
    return [
      ...between(matches[index - 1]?.to ?? from, from),
      ...buildText(
        text,
        withRunProps(markSet, withoutRevisions(runPropsOf(markSet))),
      ),
      ...replaced.filter(node => !visibleText(node)),
    ];
  });
  tr.replaceWith(
    matches[0].from,
    matches.at(-1).to,
    Fragment.fromArray(content),
  );
}

/**
 * Replaces each match by text that looks like its first letter. What lies within a match
 * but is no part of it, such as a bookmark or hidden text, stays.
 */
export function replaceMatches(tr, matches, text) {
  const byParagraph = groupBy(matches, ({from}) =>
    tr.before.resolve(from).start(),
  );
  for (const inParagraph of Object.values(byParagraph).reverse()) {
    replaceInParagraph(tr, inParagraph, text);
  }
  return tr;
}
