const URLS = import.meta.glob('../../assets/template_pictures/*.png', {
  import: 'default',
  eager: true,
});

// A phone has these from the install. An image that a page holds shows offline too.
document.head.append(
  ...Object.values(URLS).map(src =>
    Object.assign(new Image(), {fetchPriority: 'low', src}),
  ),
);
