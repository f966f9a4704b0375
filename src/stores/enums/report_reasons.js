export const REPORT_REASONS = {
  wrong: 'Wrong',
  harmful: 'Harmful',
  other: 'Other',
};
