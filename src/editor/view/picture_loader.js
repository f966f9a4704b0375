/** Gives each picture its image from the package, once it comes near the screen. */
export class PictureLoader {
  constructor(file) {
    this.file = file;
    this.observer = new IntersectionObserver(
      entries =>
        entries
          .filter(entry => entry.isIntersecting)
          .forEach(entry => this.load(entry.target)),
      {root: document, rootMargin: '100%'},
    );
  }

  /** Watches the pictures in an element until the function that it gives is called. */
  watch(element) {
    const boxes = Array.from(
      element.querySelectorAll('img[data-part]'),
      image => image.parentNode,
    );
    boxes.forEach(box => this.observer.observe(box));
    return () => boxes.forEach(box => this.observer.unobserve(box));
  }

  async load(box) {
    this.observer.unobserve(box);
    const image = box.firstChild;
    // A damaged image shows as its description, like any that the browser cannot decode.
    const bytes = await this.file.zip
      .readBytes(image.dataset.part)
      .catch(() => '');
    image.onload = image.onerror = () => URL.revokeObjectURL(image.src);
    image.src = URL.createObjectURL(new Blob([bytes]));
  }
}
