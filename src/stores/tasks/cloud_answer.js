import {asText, INPUT_CAP, rewriteInBatches} from '../../api/document_text';
import {changesText} from '../enums/ai_actions';

const CALLS = {
  brief: (ai, paragraphs, _, options) => ai.brief(asText(paragraphs), options),
  ask: (ai, paragraphs, {question, history}, options) =>
    ai.ask(asText(paragraphs), question, {...options, history}),
  rewrite: (ai, paragraphs, {tone}, options) =>
    rewriteInBatches(ai, paragraphs, tone, options),
  fix: (ai, paragraphs, _, options) => ai.fix(asText(paragraphs), options),
};

/** Reads the open document, and has the cloud do a `task` of the panel on it. */
export async function cloudAnswer({ai, page}, task, options) {
  const isRewrite = task.action === 'rewrite';
  const {paragraphs, isPartial} = await page.call('readParagraphs', {
    limit: INPUT_CAP,
    onlySelected: isRewrite && task.scope === 'selection',
    onlyEditable: changesText(task.action),
    onlyWhole: isRewrite,
  });
  if (paragraphs.length === 0) {
    throw new Error(
      isPartial
        ? 'This paragraph is too long to send. Split it first.'
        : 'There is no text here to work on.',
    );
  }
  // Consent may have been revoked while the page was reading.
  if (options.signal.aborted) {
    return {};
  }
  const answer = await CALLS[task.action](ai, paragraphs, task, options);
  return {...answer, isPartial};
}
