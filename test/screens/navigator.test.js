import {createNavigator} from '../../src/screens/navigator';

jest.mock('@react-navigation/native', () => ({
  createNavigationContainerRef: () => ({
    isReady: jest.fn(() => false),
    getRootState: () => ({routes: [{name: 'Home'}]}),
    navigate: jest.fn(),
  }),
}));

test('a screen that was asked for at launch is not shown again when the screens restart', () => {
  const {ref, onReady, showEditor} = createNavigator();
  showEditor();
  ref.isReady.mockReturnValue(true);
  onReady();
  onReady();
  expect(ref.navigate.mock.calls.map(([name]) => name)).toEqual(['Editor']);
});
