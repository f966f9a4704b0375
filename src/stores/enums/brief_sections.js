export const BRIEF_SECTIONS = {
  keyPoints: 'Key points',
  actionItems: 'Action items',
  dates: 'Dates',
  amounts: 'Amounts',
};
