const ROMAN = Object.entries({
  m: 1000,
  cm: 900,
  d: 500,
  cd: 400,
  c: 100,
  xc: 90,
  l: 50,
  xl: 40,
  x: 10,
  ix: 9,
  v: 5,
  iv: 4,
  i: 1,
});

const LARGEST_SPELT = 3999;

function roman(number) {
  const [letters, value] = ROMAN.find(entry => entry[1] <= number) ?? [''];
  return letters && letters + roman(number - value);
}

/** After the last letter, Word doubles them: y, z, aa, bb. */
const lettered = alphabet => number =>
  alphabet[(number - 1) % alphabet.length].repeat(
    Math.ceil(number / alphabet.length),
  );

const inDigits = digits => number =>
  String(number).replace(/\d/g, digit => digits[digit]);

const listed = words => number =>
  words.split(' ')[number - 1] ?? String(number);

const upper = format => number => format(number).toUpperCase();

const latin = lettered('abcdefghijklmnopqrstuvwxyz');
const russian = lettered('абвгдежзиклмнопрстуфхцчшщыэюя');
const ideographs = inDigits('〇一二三四五六七八九');

function counted(number) {
  const [tens, ones] = [Math.floor(number / 10), number % 10];
  return number < 10 || number > 99
    ? ideographs(number)
    : `${tens > 1 ? ideographs(tens) : ''}十${ones ? ideographs(ones) : ''}`;
}

const ORDINAL_SUFFIXES = {one: 'st', two: 'nd', few: 'rd', other: 'th'};

const FORMATS = new Map(
  Object.entries({
    decimalZero: number => String(number).padStart(2, '0'),
    lowerRoman: roman,
    upperRoman: upper(roman),
    lowerLetter: latin,
    upperLetter: upper(latin),
    ordinal: number =>
      number +
      ORDINAL_SUFFIXES[
        new Intl.PluralRules('en', {type: 'ordinal'}).select(number)
      ],
    cardinalText: listed(
      'One Two Three Four Five Six Seven Eight Nine Ten Eleven Twelve',
    ),
    ordinalText: listed(
      'First Second Third Fourth Fifth Sixth Seventh Eighth Ninth Tenth Eleventh Twelfth',
    ),
    decimalEnclosedCircle: listed('① ② ③ ④ ⑤ ⑥ ⑦ ⑧ ⑨ ⑩ ⑪ ⑫ ⑬ ⑭ ⑮ ⑯ ⑰ ⑱ ⑲ ⑳'),
    decimalFullWidth: inDigits('０１２３４５６７８９'),
    russianLower: russian,
    russianUpper: upper(russian),
    hindiNumbers: inDigits('०१२३४५६७८९'),
    hindiVowels: lettered('कखगघङचछजझञटठडढणतथदधनपफबभमयरलवशषसह'),
    hindiConsonants: lettered('अआइईउऊऋएऐओऔ'),
    arabicAlpha: lettered('أبتثجحخدذرزسشصضطظعغفقكلمنهوي'),
    arabicAbjad: lettered('أبجدهوزحطيكلمنسعفصقرشتثخذضظغ'),
    hebrew1: listed('א ב ג ד ה ו ז ח ט י יא יב יג יד טו טז יז יח יט כ'),
    hebrew2: lettered('אבגדהוזחטיכלמנסעפצקרשת'),
    ideographDigital: ideographs,
    chineseCounting: counted,
    chineseCountingThousand: counted,
    japaneseCounting: counted,
    taiwaneseCountingThousand: counted,
  }),
);

/** A number in one of Word's formats, or in digits where the format has no way to write it. */
export function formatNumber(number, format) {
  if (format === 'none') {
    return '';
  }
  const canSpell =
    Number.isInteger(number) && number > 0 && number <= LARGEST_SPELT;
  return ((canSpell && FORMATS.get(format)) || String)(number);
}
