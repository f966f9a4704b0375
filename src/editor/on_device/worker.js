import {createRpc} from '../../utils/rpc';
import {ask} from './ask';
import {brief} from './brief';
import {fix} from './fix';

createRpc(
  {ask, brief, fix},
  {
    post: message => postMessage(message),
    on: receive => addEventListener('message', ({data}) => receive(data)),
  },
);
