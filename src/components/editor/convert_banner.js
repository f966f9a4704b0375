import {observer} from 'mobx-react';
import {useStore} from '../../stores/context';
import TopBanner from '../feedback/top_banner';

export default observer(function ConvertBanner() {
  const {is_offered, is_converting, caveat, convert} = useStore().converting;
  return (
    is_offered && (
      <TopBanner
        icon="lock"
        title="This older Word file is read-only"
        message={caveat}
        actions={[
          {
            label: 'Convert to editable .docx',
            busy: is_converting,
            onPress: convert,
          },
        ]}
      />
    )
  );
});
