import {xmlSafe} from '../../xml/write_xml';
import {readFormField} from '../read/form_fields';
import {symbolXml, textXml} from './characters';

/** An instruction's words and switches. A quoted phrase is one word. */
const wordsOf = instruction =>
  Array.from(instruction.matchAll(/"([^"]*)"|[^\s"]+/g), ([word, quoted]) =>
    (quoted ?? word).replaceAll('\\\\', '\\'),
  );

const valueOfSwitch = (words, name) =>
  words.includes(name) ? words[words.indexOf(name) + 1] : undefined;

const linkOf = words => ({
  url: words.find(
    (word, index) =>
      !/^\\.$/.test(word) && !/^\\[lot*]$/.test(words[index - 1]),
  ),
  anchor: valueOfSwitch(words, '\\l'),
});

/** Fields that Word draws from their instruction, and stores no result for. */
const DRAWN = {
  FORMCHECKBOX: (_, readForm) => textXml(readForm().value ? '☒' : '☐'),
  FORMDROPDOWN(_, readForm) {
    const {choices, value} = readForm();
    return textXml(choices[value] ?? '');
  },
  MACROBUTTON: ([, ...label]) => textXml(label.join(' ')),
  SYMBOL: words => symbolXml(Number(words[0]), valueOfSwitch(words, '\\f')),
};

/**
 * Follows a story's fields, which nest and may span paragraphs. A field is an
 * instruction and then a result; the copy keeps the result, and a link's target.
 */
export class Fields {
  /** The innermost open field. It has its `outer` one, and what it inherits from that. */
  current = null;

  constructor(data) {
    this.data = data;
  }

  get isInInstruction() {
    const field = this.current;
    return Boolean(field && (field.isHidden || !field.hasResult));
  }

  /** The `{url, anchor}` of the link that the text is in, if any. */
  get link() {
    return this.current?.link;
  }

  begin() {
    const {current: outer, link, isInInstruction: isHidden} = this;
    this.current = {outer, link, isHidden, instruction: ''};
  }

  /** `dataAt` is where the Data stream has a form field's state. */
  addInstruction(text, dataAt) {
    this.current.instruction += xmlSafe(text);
    this.current.dataAt ??= dataAt;
  }

  beginResult() {
    if (this.current && !this.current.hasResult) {
      const [name = '', ...words] = wordsOf(this.current.instruction);
      this.current.hasResult = true;
      if (name.toUpperCase() === 'HYPERLINK') {
        this.current.link = linkOf(words);
      }
    }
  }

  /** Gives what to show for a field that had no result. */
  end() {
    const {outer, hasResult, instruction = '', dataAt} = this.current ?? {};
    const [name = '', ...words] = wordsOf(instruction);
    this.current = outer;
    const draw = !hasResult && DRAWN[name.toUpperCase()];
    return draw && !this.isInInstruction
      ? draw(words, () => readFormField(this.data, dataAt ?? this.data.length))
      : '';
  }
}
