import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme, type ColorName } from '@/theme';

import { Text } from '../Text/Text';
import { styles } from './styles';

interface LogoProps {
  size?: number;
  color?: ColorName;
  showName?: boolean;
}

export function Logo({
  size = 26,
  color = 'onInverse',
  showName = false,
}: LogoProps): ReactElement {
  const { t } = useTranslation('common');
  const { colors } = useTheme();

  return (
    <View style={styles.row}>
      <Svg
        aria-hidden
        width={size}
        height={size}
        viewBox="0 0 48 48"
        fill="none"
      >
        <Path
          d="M39 9H24a15 15 0 0 0 0 30h15"
          stroke={colors[color]}
          strokeWidth={11}
          strokeLinecap="round"
        />
        <Path
          d="M38 9H24a15 15 0 0 0 0 30h14"
          stroke={colors.brand}
          strokeWidth={1.8}
          strokeLinecap="round"
          strokeDasharray="4.2 5.1"
        />
      </Svg>
      {showName && (
        <Text variant="title" color={color} style={styles.name}>
          {t('appName')}
        </Text>
      )}
    </View>
  );
}
