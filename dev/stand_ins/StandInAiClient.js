import intersection from 'lodash-es/intersection';
import sortBy from 'lodash-es/sortBy';
import truncate from 'lodash-es/truncate';
import upperFirst from 'lodash-es/upperFirst';
import {MISTAKES, OPENINGS, SWAPS} from './wording';

const SECTIONS = {
  keyPoints: /(\S+\s+){5}/,
  actionItems: /\b(must|shall|should|please|needs? to)\b/i,
  dates:
    /\b(19|20)\d\d\b|\d (jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)/i,
  amounts: /([$€£₹]|\b(Rs\.?|INR|USD)) ?\d/,
};

const paragraphsOf = text =>
  text.split('\n').map(line => {
    const [, paragraphId, words] = /^\[(.+?)\] (.*)/.exec(line);
    return {paragraphId, text: words};
  });

const sentencesOf = text =>
  paragraphsOf(text).flatMap(paragraph =>
    paragraph.text
      .match(/\S.*?([.!?।](?= +\D)|$)/g)
      .map(sentence => ({...paragraph, text: sentence})),
  );

const keywordsOf = text => text.toLowerCase().match(/[^\s.,?!]{4,}|\d+/g) ?? [];

const whole = words => new RegExp(`\\b${words}\\b`, 'gi');

const casedAs = (found, words) =>
  found === upperFirst(found) ? upperFirst(words) : words;

function reworded(text, tone) {
  const swapped = Object.entries(SWAPS[tone]).reduce(
    (result, [old, fresh]) =>
      result.replace(whole(old), found => casedAs(found, fresh)),
    text,
  );
  const isSentence = /^\p{L}.*[.!।]$/u.test(text);
  return swapped === text && isSentence ? OPENINGS[tone] + text : swapped;
}

const draftOf = (title, sentence) => `# ${title}

**Purpose:** ${sentence}

## Main points

- [The first point]
- [The second point]

## Next steps

1. [What happens first]
2. [What follows]

| Task | Who | By |
| --- | --- | --- |
| [Task] | [Name] | [Date] |`;

/** An AiClient with no model behind it: a few rules over the text that it is given. */
export default class StandInAiClient {
  async brief(text) {
    const sentences = sentencesOf(text);
    return Object.fromEntries(
      Object.entries(SECTIONS).map(([section, pattern]) => [
        section,
        sentences.filter(found => pattern.test(found.text)).slice(0, 4),
      ]),
    );
  }

  async ask(text, question) {
    const score = sentence =>
      intersection(keywordsOf(question), keywordsOf(sentence.text)).length;
    const best = sortBy(
      sentencesOf(text).filter(score),
      found => -score(found),
    );
    return {
      answer: best[0]
        ? `The document says: “${best[0].text}”`
        : 'The document does not say.',
      citations: best
        .slice(0, 2)
        .map(({paragraphId, text: quote}) => ({paragraphId, quote})),
    };
  }

  async rewrite(text, tone) {
    const suggestions = paragraphsOf(text).map(paragraph => ({
      paragraphId: paragraph.paragraphId,
      replacement: reworded(paragraph.text, tone),
    }));
    return {suggestions};
  }

  async fix(text) {
    const mistake = whole(`(${Object.keys(MISTAKES).join('|')})`);
    const suggestions = paragraphsOf(text).flatMap(paragraph =>
      (paragraph.text.match(mistake) ?? []).map(original => ({
        paragraphId: paragraph.paragraphId,
        original,
        replacement: casedAs(original, MISTAKES[original.toLowerCase()]),
        reason: 'Spelling',
      })),
    );
    return {suggestions};
  }

  async describe(sentence) {
    const subject = sentence.replace(/^an? |\.$/gi, '').replace(/\s+/g, ' ');
    const title = upperFirst(
      truncate(subject, {length: 48, separator: ' ', omission: ''}),
    );
    return {title, markdown: draftOf(title, sentence)};
  }
}
