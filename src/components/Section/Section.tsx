import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Button, type ButtonAction } from '../Button/Button';
import { Text } from '../Text/Text';
import { styles } from './styles';

interface SectionProps {
  title: string;
  action?: ButtonAction;
  children: ReactNode;
}

export function Section({
  title,
  action,
  children,
}: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Text role="heading" variant="headline" style={styles.title}>
          {title}
        </Text>
        {action && (
          <Button
            {...action}
            variant="plain"
            size="small"
            style={styles.action}
          />
        )}
      </View>
      {children}
    </View>
  );
}
