export const states = [
  { name: 'load-failed', scenario: 'load-failed' },
  {
    name: 'load-failed-again',
    scenario: 'load-failed',
    steps: ({ pressButton, t }) => pressButton(t('common.retry')),
  },
  { name: 'unreadable-notice', scenario: 'populated,damaged-record' },
  {
    name: 'unreadable-sheet',
    scenario: 'populated,damaged-record',
    steps: ({ pressButton, t }) => pressButton(t('recovery.unreadable.open')),
  },
  { name: 'render-failed', scenario: 'populated,render-fault', expectedError: 'render-fault scenario' },
];
