import StandInAdProvider from './StandInAdProvider';
import StandInAiClient from './StandInAiClient';

/** What both dev entries use for the services that have no endpoint. */
export const standIns = {
  ads: new StandInAdProvider(),
  ai: new StandInAiClient(),
  reporter: {send: async () => {}},
};
