import {http} from './http';

/** Where reports of AI answers go. */
export default class ReportClient {
  constructor({url}) {
    this.url = url;
  }

  async send({id, aiRequestId, reason, note, createdAt}) {
    const record = {id, aiRequestId, reason, note, createdAt, sent: true};
    await http.post(this.url, record);
  }
}
