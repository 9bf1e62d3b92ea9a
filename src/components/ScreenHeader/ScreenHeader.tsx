import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton } from '../BackButton/BackButton';
import { Text } from '../Text/Text';
import { styles } from './styles';

interface ScreenHeaderProps {
  title?: string;
  right?: ReactNode;
  onBack?: () => void;
}

export function ScreenHeader({
  title,
  right,
  onBack,
}: ScreenHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.header, { marginTop: insets.top }]}>
      <BackButton onPress={onBack} />
      {title !== undefined && (
        <Text
          role="heading"
          variant="headline"
          align="center"
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </Text>
      )}
      <View style={styles.right}>{right}</View>
    </View>
  );
}

interface LargeTitleHeaderProps {
  title: string;
  right?: ReactNode;
}

export function LargeTitleHeader({
  title,
  right,
}: LargeTitleHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <View
      style={[styles.header, styles.largeHeader, { marginTop: insets.top }]}
    >
      <Text role="heading" variant="display" style={styles.title}>
        {title}
      </Text>
      {right}
    </View>
  );
}
