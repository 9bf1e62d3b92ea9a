import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/theme';

import { styles } from './styles';

const ROAD_PATH = 'M300 40C170 30 150 130 40 300L-30 408';

/** Draws the brand's road in the top right corner of its parent, which must clip its overflow. */
export function RoadMotif(): ReactElement {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={styles.corner}>
      <Svg width={360} height={440} viewBox="-100 0 360 440" fill="none">
        <Path
          d={ROAD_PATH}
          stroke={colors.onInverse}
          strokeOpacity={0.05}
          strokeWidth={74}
        />
        <Path
          d={ROAD_PATH}
          stroke={colors.onInverse}
          strokeOpacity={0.16}
          strokeWidth={2.5}
          strokeDasharray="14 14"
        />
      </Svg>
    </View>
  );
}
