export const share = {
  propertyTitle: 'Share summary',
  includeNotes: 'Include my notes',
  preview: 'Preview',
  shareText: 'Share as text',
  comparisonTitle: 'Comparing {{propertyCount}} properties',
  bestLegend: '{{mark}} marks the best in a row',
  line: '{{label}}: {{value}}',
  valueSeparator: '  ',
  notes: 'Notes',
  propertyNotes: 'Notes on {{columnTag}}',
  estimate:
    'Similar units today: {{price}} (80% range {{low}}–{{high}}); the asking price differs by {{difference}}',
  median: 'Median of {{saleCount}} closed sales: {{unitPrice}}',
};
