import AiClient from './AiClient';
import ReportClient from './ReportClient';

/** The `ai` and `reporter` to hand to the app: one for each endpoint that is set. */
export const clientsFor = ({aiUrl, aiModel, reportUrl}) => ({
  ...(aiUrl && {ai: new AiClient({url: aiUrl, model: aiModel})}),
  ...(reportUrl && {reporter: new ReportClient({url: reportUrl})}),
});
