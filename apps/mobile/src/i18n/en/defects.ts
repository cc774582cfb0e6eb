export const defects = {
  numbered: 'Defect {{number}}',
  withStatus: {
    open: '{{name}} · Open',
    overdue: '{{name}} · Overdue',
    closed: '{{name}} · Closed',
  },
} as const;
