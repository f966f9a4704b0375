import {
  CommonActions,
  useIsFocused,
  usePreventRemove,
} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useEffect} from 'react';
import Screen from '../../components/layout/screen';
import Capture from '../../components/scan/capture';
import Review from '../../components/scan/review';
import ReviewActions from '../../components/scan/review_actions';
import {useStore} from '../../stores/context';

const removeCovered = key => state =>
  CommonActions.reset({
    ...state,
    routes: state.routes.filter(route => route.key !== key),
    index: state.index - 1,
  });

export default observer(function Scan({navigation, route}) {
  const {scan} = useStore();
  const isFocused = useIsFocused();

  usePreventRemove(isFocused && scan.has_pages, async ({data}) => {
    if (await scan.confirmLeave()) {
      navigation.dispatch(data.action);
    }
  });
  // Once a document has opened on top, Back leads from it to Home.
  useEffect(() => {
    if (!isFocused) {
      navigation.dispatch(removeCovered(route.key));
    }
  }, [isFocused, navigation, route.key]);
  useEffect(() => scan.close, [scan]);

  return scan.is_reviewing ? (
    <Screen footer={<ReviewActions />}>
      <Review />
    </Screen>
  ) : (
    <Screen>{isFocused && <Capture />}</Screen>
  );
});
