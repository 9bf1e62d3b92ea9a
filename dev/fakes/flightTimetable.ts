/** The flights that the fake provider knows. Each lands every day at `arrivalTime`, Italy time. */
export const FLIGHT_TIMETABLE = [
  { flightNumber: 'AZ611', arrivalTime: '10:05', terminal: '1' },
  { flightNumber: 'BA572', arrivalTime: '14:35', terminal: '1' },
  { flightNumber: 'LH232', arrivalTime: '18:20', terminal: '3' },
  { flightNumber: 'U21234', arrivalTime: '23:50', terminal: '2' },
];
