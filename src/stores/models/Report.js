import {types} from 'mobx-state-tree';
import {newId} from '../../utils/ids';
import {REPORT_REASONS} from '../enums/report_reasons';

export default types.model('Report', {
  id: types.optional(types.identifier, () => newId()),
  aiRequestId: types.string,
  reason: types.optional(
    types.enumeration(Object.keys(REPORT_REASONS)),
    'other',
  ),
  note: types.maybe(types.string),
  createdAt: types.optional(types.Date, () => Date.now()),
  sent: false,
});
