export const CLUB_NAME = 'Riverside SC';

export const ATHLETES = [
  {
    id: 'sam',
    name: 'Sam Okafor',
    age: 16,
    position: 'Midfielder',
    jerseyNumber: 8,
    coach: { name: 'Coach Rivera', email: 'rivera@example.com', phone: '+12025550143' },
    practice: { weekdays: [2, 4], startTime: '17:30', endTime: '19:00', location: 'Oak Park' },
    practiceMinutes: 90,
    game: { startTime: '10:00', endTime: '11:30', halfMinutes: 40 },
  },
  {
    id: 'mia',
    name: 'Mia Okafor',
    age: 9,
    position: 'Goalkeeper',
    jerseyNumber: 1,
    coach: { name: 'Coach Lindqvist', email: 'lindqvist@example.com', phone: '+12025550178' },
    practice: { weekdays: [1, 4], startTime: '16:00', endTime: '17:00', location: 'Riverside 3' },
    practiceMinutes: 60,
    game: { startTime: '13:00', endTime: '14:00', halfMinutes: 25 },
  },
];

export type SampleAthlete = (typeof ATHLETES)[number];

export function isTeenager({ age }: SampleAthlete): boolean {
  return age >= 13;
}
