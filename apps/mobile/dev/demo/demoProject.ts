import type { ProjectDescription } from './descriptions';

const CONCRETE_CREW = { company: 'Harlow Concrete', trade: 'Concrete', peopleCount: 9, hours: 8 };
const SCAFFOLD_CREW = {
  company: 'Apex Scaffolding',
  trade: 'Scaffolders',
  peopleCount: 4,
  hours: 6,
};
const TOWER_CRANE = { name: 'Tower crane', workingHours: 6, idleHours: 2 };

/** The clips are synthesized speech that says each entry's `originalText` or `text`. */
export const DEMO_PROJECT: ProjectDescription = {
  name: 'Harbour Yard, Block B',
  client: 'Harbour Housing (demo)',
  siteLabel: '14 Dock Road, Bristol',
  vocabulary: 'rebar, formwork, trench sheets, wall ties, toe board',
  entries: [
    {
      daysAgo: 3,
      time: '08:10',
      title: 'Drainage trench',
      details: { category: 'progress', siteLocation: 'East boundary' },
      text: 'Drainage trench is open along the east boundary, one point four metres deep. Trench sheets and struts are in. Pipe laid and ready for the air test.',
      clips: ['trench'],
      photos: ['excavation'],
    },
    {
      daysAgo: 3,
      time: '14:35',
      details: { category: 'delay', delayMin: 120, delayCause: 'Heavy rain' },
      text: 'Work stopped for two hours because of heavy rain. The plant room basement is dry and the pump is running.',
      clips: ['rain'],
      locationStatus: 'unavailable',
    },
    {
      daysAgo: 2,
      time: '09:20',
      title: 'Rebar inspection',
      details: { category: 'inspection', siteLocation: 'Podium, grid C4' },
      text: 'Bottom mesh on the podium slab is fixed. Cover checked at fourteen millimetres. Two spacers missing at column C4, replaced while I waited.',
      editedText:
        'Bottom mesh on the podium slab is fixed. Cover checked at 40 mm. Two spacers missing at column C4, replaced while I waited.',
      clips: ['rebar'],
      photos: [{ picture: 'rebar', caption: 'Bottom mesh after the spacers were replaced' }],
    },
    {
      daysAgo: 2,
      time: '13:05',
      title: 'Steel delivery',
      details: { category: 'delivery', siteLocation: 'Level 4' },
      text: 'Six steel beams delivered and lifted to level four. Wind was below the limit all afternoon. No damage found.',
      clips: ['crane'],
      photos: ['crane'],
    },
    {
      daysAgo: 1,
      time: '07:45',
      title: 'Slab pour, bay 2',
      details: { category: 'progress', siteLocation: 'Podium, bay 2' },
      text: 'Pour started at half past seven. Forty-two cubic metres in six loads. Slump was within tolerance and three test cubes were taken.',
      clips: ['pour'],
      photos: ['slabPour', 'rebar'],
    },
    {
      daysAgo: 1,
      time: '11:30',
      title: 'Crack in wall B2',
      details: {
        category: 'defect',
        siteLocation: 'Level 1, grid B2',
        defectCompany: 'Harlow Concrete',
      },
      dueInDays: 3,
      spokenLang: 'pl',
      originalText:
        'Pęknięcie w ścianie B2, od narożnika otworu. Około półtora metra długości. Konstruktor musi to obejrzeć przed tynkowaniem.',
      text: 'Crack in wall B2, from the corner of the opening. About one and a half metres long. The structural engineer must see it before plastering.',
      clips: ['crack'],
      photos: [
        {
          picture: 'crack',
          annotation: {
            crop: { x: 200, y: 60, width: 1280, height: 960 },
            shapes: [
              {
                type: 'arrow',
                color: 'red',
                size: 16,
                start: { x: 1150, y: 290 },
                end: { x: 910, y: 490 },
              },
              {
                type: 'text',
                color: 'yellow',
                size: 68,
                center: { x: 1150, y: 220 },
                text: 'Crack, 1.5 m',
              },
            ],
          },
        },
      ],
    },
    {
      daysAgo: 1,
      time: '15:50',
      title: 'North scaffold',
      details: { category: 'safety', siteLocation: 'North elevation' },
      text: 'Scaffold on the north side inspected and tagged. Brickwork is up to the ninth course, with insulation and wall ties in place.',
      clips: ['scaffold'],
      photos: ['scaffold', 'brickwork', 'crane'],
    },
  ],
  days: [
    { daysAgo: 3, sheet: { weather: 'rain', temperatureC: 6 }, crews: [CONCRETE_CREW] },
    {
      daysAgo: 2,
      sheet: { weather: 'cloudy', temperatureC: 8 },
      crews: [CONCRETE_CREW, SCAFFOLD_CREW],
      equipment: [TOWER_CRANE],
      signerName: 'Site manager',
    },
    {
      daysAgo: 1,
      sheet: { weather: 'clear', temperatureC: 9, note: 'Access road was swept after the pour.' },
      crews: [
        CONCRETE_CREW,
        SCAFFOLD_CREW,
        { company: 'Brightline', trade: 'Electricians', peopleCount: 5, hours: 8 },
      ],
      equipment: [TOWER_CRANE],
    },
  ],
};
