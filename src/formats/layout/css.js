const round = number => Math.round(number * 100) / 100;

/** A length in points. The style sheet says how long a point is, which is all that zoom changes. */
export const pt = points => `calc(${round(points)}*var(--pt))`;

/** A style attribute from declarations. Those with no value are left out. */
export const css = declarations =>
  Object.entries(declarations)
    .filter(([, value]) => value || value === 0)
    .map(
      ([name, value]) =>
        `${name}:${typeof value === 'number' ? round(value) : value};`,
    )
    .join('');
