export const AI_ACTIONS = {
  brief: 'Brief',
  ask: 'Ask',
  rewrite: 'Rewrite',
  fix: 'Fix',
  describe: 'Describe',
};

export const changesText = action => action === 'rewrite' || action === 'fix';
