import * as z from 'zod';

const text = z.string();
const listOf = shape => z.array(z.object(shape));

// Models copy an id's brackets along with it, and give null where they have none.
const paragraphId = z.preprocess(
  id => String(id ?? '').replace(/[[\]\s]/g, ''),
  text,
);
const reason = z.preprocess(given => given ?? '', text);
const items = listOf({text, paragraphId});

/** What each call answers. Each shape is both sent to the service and held against its reply. */
export const ANSWER_SHAPES = {
  brief: z.object({
    keyPoints: items,
    actionItems: items,
    dates: items,
    amounts: items,
  }),
  ask: z.object({
    answer: text.refine(answer => answer.trim()),
    citations: listOf({paragraphId, quote: text}),
  }),
  rewrite: z.object({suggestions: listOf({paragraphId, replacement: text})}),
  fix: z.object({
    suggestions: listOf({
      paragraphId,
      original: text,
      replacement: text,
      reason,
    }),
  }),
  describe: z.object({
    title: text.trim(),
    markdown: text.refine(markdown => markdown.trim()),
  }),
};

export function responseFormat(name) {
  const schema = {...z.toJSONSchema(ANSWER_SHAPES[name]), $schema: undefined};
  return {type: 'json_schema', json_schema: {name, strict: true, schema}};
}
