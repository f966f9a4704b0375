@import 'prosemirror-view/style/prosemirror.css';
@import './page.css';
