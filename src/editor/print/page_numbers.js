import {formatNumber} from '../../formats/layout/number_formats';
import {paragraphsOf, setTabs} from './tabs';

/** Fills in the fields that tell of pages, once it has seen them all. */
export class PageNumbers {
  count = 0;
  countBySection = new Map();
  pageByBookmark = new Map();

  /** Takes a page as `{number, section, setup}`, and its element. */
  note(page, element) {
    this.count++;
    this.countBySection.set(
      page.section,
      (this.countBySection.get(page.section) ?? 0) + 1,
    );
    for (const {dataset} of element.querySelectorAll('[data-bookmark]')) {
      if (!this.pageByBookmark.has(dataset.bookmark)) {
        this.pageByBookmark.set(dataset.bookmark, page);
      }
    }
  }

  textOf({field, format, target}, page) {
    if (field === 'NUMPAGES' || field === 'SECTIONPAGES') {
      return formatNumber(
        field === 'NUMPAGES'
          ? this.count
          : this.countBySection.get(page.section),
        format,
      );
    }
    const meant = field === 'PAGE' ? page : this.pageByBookmark.get(target);
    return (
      meant && formatNumber(meant.number, format ?? meant.setup.numberFormat)
    );
  }

  /** A number's width can move a tab. If one may have, the page goes on the stage to set it. */
  fill(page, element, stage) {
    const changed = [...element.querySelectorAll('[data-field]')].filter(
      field => {
        const before = field.textContent;
        field.textContent = this.textOf(field.dataset, page) ?? before;
        return field.textContent !== before;
      },
    );
    const tabbed = paragraphsOf(changed).filter(paragraph =>
      paragraph.querySelector('.tab'),
    );
    if (tabbed.length > 0) {
      const idle = [...element.children].filter(
        story => !tabbed.some(paragraph => story.contains(paragraph)),
      );
      idle.forEach(story => story.toggleAttribute('hidden', true));
      stage.show(element);
      setTabs(tabbed, page.setup);
      element.remove();
      idle.forEach(story => story.toggleAttribute('hidden', false));
    }
  }
}
