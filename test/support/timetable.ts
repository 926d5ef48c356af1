export const TRIPS = [
  // Train 1000 continues through the hub as 9000. From 1002, riders change to 9002.
  {
    id: '1000',
    lineId: 'LW',
    blockId: 'a',
    serviceId: 'weekday',
    stops: 'BU 07:45, OA 08:00, CL 08:08, UN 08:30',
  },
  {
    id: '9000',
    lineId: 'LE',
    blockId: 'a',
    serviceId: 'weekday',
    stops: 'UN 08:35, DA 08:45, PIN 09:15, OS 09:35',
  },
  { id: '1002', lineId: 'LW', stops: 'OA 08:20, CL 08:28, UN 08:50' },
  { id: '9002', lineId: 'LE', stops: 'UN 08:58, DA 09:08, PIN 09:38, OS 09:58' },
  { id: '9004', lineId: 'LE', stops: 'UN 09:28, DA 09:38, PIN 10:08, OS 10:28' },
  { id: '1004', lineId: 'LW', stops: 'OA 09:00, CL 09:08, UN 09:30' },
  { id: '1006', lineId: 'LW', stops: 'OA 10:00, CL 10:08, UN 10:30' },
  { id: '1001', lineId: 'LW', stops: 'UN 07:50, CL 08:12, OA 08:22, BU 08:35' },
  { id: '1021', lineId: 'LW', stops: 'UN 17:10, CL 17:32, OA 17:40, BU 17:55' },
  { id: '1099', lineId: 'LW', stops: 'UN 24:20, CL 24:42, OA 24:50' },
  { id: '18010', lineId: '18', stops: '00137 08:05, 02300 09:00' },
  { id: '21010', lineId: '21', stops: '02300 08:10, 00194 09:20' },
];

/** The fields that make `createFavourite` the through train from Oakville to Pickering. */
export const THROUGH_TRIP = {
  destId: 'PIN',
  legs: [
    { lineId: 'LW', tripNumber: '1000' },
    { lineId: 'LE', tripNumber: '9000' },
  ],
};
