import {css, pt} from './css';
import {html, voidHtml} from './html';

const percent = fraction => `${(fraction * 100).toFixed(2)}%`;

function cropStyle([top, right, bottom, left]) {
  const [across, down] = [1 - left - right, 1 - top - bottom];
  return css({
    width: percent(1 / across),
    height: percent(1 / down),
    left: percent(-left / across),
    top: percent(-top / down),
  });
}

/** A picture in a box of its own shape. `source` holds the attributes that load its image. */
export const pictureHtml = (
  {width, height, description, float, crop},
  source,
) =>
  html(
    'span',
    {
      class: 'picture',
      'data-float': float,
      style: css({
        width: pt(width || 1),
        'aspect-ratio': `${width || 1}/${height || 1}`,
      }),
    },
    voidHtml('img', {
      ...source,
      alt: description,
      style: crop && cropStyle(crop),
    }),
  );
