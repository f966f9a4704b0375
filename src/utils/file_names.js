const EXTENSION = /\.[a-z\d]{1,8}$/i;

// What file systems refuse, and the direction marks that can disguise an extension.
// eslint-disable-next-line no-control-regex
const UNSAFE = /[\x00-\x1f\x7f/\\:*?"<>|\u202a-\u202e\u2066-\u2069]+/g;

// File systems take 255 bytes, and a picker may add " (1)".
const LONGEST_STEM_BYTES = 200;

export const withoutExtension = name => name.replace(EXTENSION, '');

export const withExtension = (name, extension) =>
  `${withoutExtension(name)}.${extension}`;

// Extensions that say nothing of a file whose bytes turned out to be something else.
const MISLEADING = /\.(docx?|txt|bin|zip)$/i;

const TEXT_EXTENSION = /\.(?!(docx?|bin)$)[a-z][a-z\d]*$/i;
const FITTING = {docx: /\.do[ct][xm]$/i, doc: /\.do[ct]$/i};

/** A name by which other apps will know a file's real format. */
export const nameForFormat = (name, format) =>
  (FITTING[format] ?? TEXT_EXTENSION).test(name)
    ? name
    : `${name.replace(MISLEADING, '')}.${format}`;

const utf8Size = character =>
  1 +
  [0x7f, 0x7ff, 0xffff].filter(top => character.codePointAt(0) > top).length;

function shortened(stem) {
  let size = 0;
  return [...stem]
    .filter(character => (size += utf8Size(character)) <= LONGEST_STEM_BYTES)
    .join('');
}

/** A name from outside, made fit to be the last part of a path and nothing more. */
export function safeFileName(name) {
  const cleaned = (name ?? '').replace(UNSAFE, '_').trim();
  const [extension = ''] = EXTENSION.exec(cleaned) ?? [];
  const stem = withoutExtension(cleaned).replace(/^[.\s]+/, '');
  return (shortened(stem) || 'Document') + extension;
}
