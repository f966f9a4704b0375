export const withoutExtension = name => name.replace(/\.[a-z\d]{1,8}$/i, '');

export const withExtension = (name, extension) =>
  `${withoutExtension(name)}.${extension}`;
