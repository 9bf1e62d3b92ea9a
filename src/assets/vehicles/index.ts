import type { IllustrationKey } from '@corsia/domain';
import type { ImageSourcePropType } from 'react-native';

import cityCarMint from './city-car-mint.webp';
import cityCarWhite from './city-car-white.webp';
import crossoverSand from './crossover-sand.webp';
import crossoverWhite from './crossover-white.webp';
import electricFastbackWhite from './electric-fastback-white.webp';
import hatchbackBlue from './hatchback-blue.webp';
import hatchbackSilver from './hatchback-silver.webp';
import luxurySedanBlack from './luxury-sedan-black.webp';
import minibusBlack from './minibus-black.webp';
import minibusWhite from './minibus-white.webp';
import sedanBlack from './sedan-black.webp';
import sedanBlue from './sedan-blue.webp';
import superminiBlue from './supermini-blue.webp';
import superminiRed from './supermini-red.webp';
import suvGreen from './suv-green.webp';
import suvGrey from './suv-grey.webp';
import vanBlack from './van-black.webp';
import vanSilver from './van-silver.webp';

export const VEHICLE_ILLUSTRATION_ASPECT_RATIO = 1200 / 520;

export const vehicleIllustrations: Record<
  IllustrationKey,
  ImageSourcePropType
> = {
  'city-car-mint': cityCarMint,
  'city-car-white': cityCarWhite,
  'crossover-sand': crossoverSand,
  'crossover-white': crossoverWhite,
  'electric-fastback-white': electricFastbackWhite,
  'hatchback-blue': hatchbackBlue,
  'hatchback-silver': hatchbackSilver,
  'luxury-sedan-black': luxurySedanBlack,
  'minibus-black': minibusBlack,
  'minibus-white': minibusWhite,
  'sedan-black': sedanBlack,
  'sedan-blue': sedanBlue,
  'supermini-blue': superminiBlue,
  'supermini-red': superminiRed,
  'suv-green': suvGreen,
  'suv-grey': suvGrey,
  'van-black': vanBlack,
  'van-silver': vanSilver,
};
