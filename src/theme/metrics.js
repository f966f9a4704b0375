export const SPACE = {tiny: 4, small: 8, medium: 12, large: 16, huge: 24};

export const RADIUS = 12;

/** For what lies over a screen: sheets and dialogs. */
export const RAISED_RADIUS = 20;

/** The least size of anything that can be tapped. */
export const TARGET = 44;

/** On a tablet, content stays this wide so that lines stay readable. */
export const COLUMN = {width: '100%', maxWidth: 720, alignSelf: 'center'};

export const TYPE = {
  title: {fontSize: 22, fontWeight: '700'},
  section: {fontSize: 19, fontWeight: '700'},
  heading: {fontSize: 17, fontWeight: '600'},
  body: {fontSize: 16, lineHeight: 22},
  strong: {fontSize: 16, lineHeight: 22, fontWeight: '600'},
  detail: {fontSize: 15, lineHeight: 20},
  label: {fontSize: 15, fontWeight: '600'},
  caption: {fontSize: 13, lineHeight: 18},
  tag: {fontSize: 13, lineHeight: 18, fontWeight: '600'},
};
