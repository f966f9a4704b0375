import {observer} from 'mobx-react';
import Button from '../controls/button';
import Banner from '../feedback/banner';
import Loading from '../feedback/loading';
import StatusLine from './status_line';

/** A request that has no answer: it is pending, has failed or was cancelled. */
export default observer(function RequestState({request, working, onRetry}) {
  const {status, progress, error, usedCloud} = request;
  const retry = {label: 'Retry', icon: 'retry', onPress: onRetry};
  const part =
    progress?.total > 1
      ? ` Part ${progress.done + 1} of ${progress.total}`
      : '';
  switch (status) {
    case 'pending':
      return (
        <Loading message={working + part}>
          <Button label="Cancel" onPress={() => request.cancel()} />
        </Loading>
      );
    case 'failed':
      return (
        <Banner
          tone="error"
          title={error}
          message={usedCloud && 'It didn’t count against your allowance.'}
          actions={[retry]}
        />
      );
    case 'cancelled':
      return <StatusLine text="Cancelled" action={retry} />;
    default:
      return null;
  }
});
