export const details = {
  category: 'Category',
  categories: {
    progress: 'Progress',
    inspection: 'Inspection',
    defect: 'Defect',
    delay: 'Delay',
    safety: 'Safety',
    delivery: 'Delivery',
    instruction: 'Instruction',
    visitor: 'Visitor',
  },
  duration: {
    minutes: '{{minutes, number}} min',
    hours: '{{hours, number}} h',
    hoursAndMinutes: '{{hours, number}} h {{minutes, number}} min',
  },
  delay: {
    withDuration: 'Delay · {{duration}}',
  },
} as const;
