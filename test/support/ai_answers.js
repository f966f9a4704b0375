/** The `{paragraphId, text}` of each line of a document in a prompt. */
export const paragraphsOf = prompt =>
  Array.from(
    prompt.matchAll(/^\[(\w+)\] (.*)$/gm),
    ([, paragraphId, text]) => ({
      paragraphId,
      text,
    }),
  );

/** An answer to each call, from the paragraphs that were sent. */
export const CANNED = {
  brief: ([{paragraphId}]) => ({
    keyPoints: [{text: 'It is a lease.', paragraphId}],
    actionItems: [],
    dates: [],
    amounts: [],
  }),
  ask(paragraphs) {
    const {paragraphId, text} = paragraphs.at(-1);
    return {answer: 'See the end.', citations: [{paragraphId, quote: text}]};
  },
  rewrite: paragraphs => ({
    suggestions: paragraphs.map(({paragraphId, text}) => ({
      paragraphId,
      replacement: text.replace('must', 'shall'),
    })),
  }),
  fix: paragraphs => ({
    suggestions: paragraphs
      .filter(({text}) => text.includes('recieve'))
      .map(({paragraphId}) => ({
        paragraphId,
        original: 'recieve',
        replacement: 'receive',
        reason: 'Spelling',
      })),
  }),
  describe: () => ({
    title: 'Plan',
    markdown: '# Plan\n\n- Bake\n\n| Item | Cost |\n|-|-|\n| Oven | 900 |',
  }),
};
