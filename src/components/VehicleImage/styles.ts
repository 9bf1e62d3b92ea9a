import { StyleSheet } from 'react-native';

import { VEHICLE_ILLUSTRATION_ASPECT_RATIO } from '@/assets/vehicles';

export const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  imageBox: {
    width: '100%',
    flexShrink: 1,
    aspectRatio: VEHICLE_ILLUSTRATION_ASPECT_RATIO,
  },
  image: { position: 'absolute', width: '100%', height: '100%' },
});
