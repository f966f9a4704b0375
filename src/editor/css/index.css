@import 'prosemirror-view/style/prosemirror.css';
@import './fonts.css';
@import './page.css';
@import './text.css';
@import './tables.css';
@import './objects.css';
@import './spotlight.css';
@import './search.css';
