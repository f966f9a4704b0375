/** The most characters of a document that one request takes. */
export const INPUT_CAP = 60000;

// About 1,000 tokens, which a model writes well within a call's 30 seconds.
const BATCH_CHARACTERS = 4000;

/** Paragraphs, each `{id, text}`, as an AiClient takes them. */
export const asText = paragraphs =>
  paragraphs.map(({id, text}) => `[${id}] ${text}`).join('\n');

function inBatches(paragraphs) {
  const batches = [];
  let room = 0;
  for (const paragraph of paragraphs) {
    if (paragraph.text.length > room) {
      batches.push([]);
      room = BATCH_CHARACTERS;
    }
    batches.at(-1).push(paragraph);
    room -= paragraph.text.length;
  }
  return batches;
}

/** A suggestion for each paragraph that was sent and rewritten. Its indent stays as it was. */
const suggestionsFor = (batch, {suggestions}) =>
  batch.flatMap(({id, text}) => {
    const words = suggestions
      .find(({paragraphId}) => paragraphId === id)
      ?.replacement.replace(`[${id}]`, '')
      .trim();
    const replacement = text.replace(text.trim(), () => words);
    return words ? [{paragraphId: id, original: text, replacement}] : [];
  });

/** Rewrites any number of paragraphs, a batch to a call, as one answer. */
export async function rewriteInBatches(ai, paragraphs, tone, options) {
  const batches = inBatches(paragraphs);
  const suggestions = [];
  for (const [done, batch] of batches.entries()) {
    options.onProgress({done, total: batches.length});
    const answer = await ai.rewrite(asText(batch), tone, options);
    suggestions.push(...suggestionsFor(batch, answer));
  }
  return {suggestions};
}
