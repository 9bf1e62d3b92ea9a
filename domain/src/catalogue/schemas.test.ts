import { buildBranch, buildVehicle } from '../../../test/factories/catalogue';
import { branchSchema, vehicleSchema } from './schemas';

test.each([
  ['8.00 – 20.30', '08:00-20:30'],
  ['8-20', '08:00-20:00'],
  ['00:00-24:00', '00:00-24:00'],
])('normalizes the opening hours "%s"', (openHours, expectedHours) => {
  expect(branchSchema.parse(buildBranch({ openHours })).openHours).toBe(
    expectedHours,
  );
});

test.each(['08:00', '25:00-26:00', 'always', '800-2000'])(
  'refuses the opening hours "%s"',
  openHours => {
    expect(
      branchSchema.safeParse(buildBranch({ openHours })).error.issues,
    ).toMatchObject([{ message: 'open_hours_invalid' }]);
  },
);

test('stores a blank photo URL as null', () => {
  expect(
    vehicleSchema.parse(buildVehicle({ photoUrl: ' ' })).photoUrl,
  ).toBeNull();
});

test('refuses a photo URL without HTTPS', () => {
  expect(
    vehicleSchema.safeParse(
      buildVehicle({ photoUrl: 'http://example.com/golf.jpg' }),
    ).error.issues,
  ).toMatchObject([{ message: 'photo_url_invalid' }]);
});
