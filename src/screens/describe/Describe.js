import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import DescribeForm from '../../components/assistant/describe_form';
import Screen from '../../components/layout/screen';
import ScrollingColumn from '../../components/layout/scrolling_column';
import {useStore} from '../../stores/context';

export default function Describe() {
  const {describing} = useStore();
  useFocusEffect(useCallback(() => describing.leave, [describing]));
  return (
    <Screen>
      <ScrollingColumn>
        <DescribeForm />
      </ScrollingColumn>
    </Screen>
  );
}
