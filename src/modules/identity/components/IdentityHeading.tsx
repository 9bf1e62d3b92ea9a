import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName, Text } from '@/components';
import { createThemedStyles, radii, spacing } from '@/theme';

interface IdentityHeadingProps {
  icon: IconName;
  tone: 'primary' | 'warning' | 'error';
  title: string;
  message: string;
}

export function IdentityHeading({
  icon,
  tone,
  title,
  message,
}: IdentityHeadingProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.heading}>
      <View style={[styles.circle, styles[tone]]}>
        <Icon name={icon} size={62} color={tone} />
      </View>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  heading: { alignItems: 'center', gap: spacing.sm, marginBottom: spacing.xs },
  circle: {
    width: 124,
    height: 124,
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: spacing.sm,
    borderRadius: radii.full,
  },
  primary: { backgroundColor: colors.primaryContainer },
  warning: { backgroundColor: colors.warningContainer },
  error: { backgroundColor: colors.errorContainer },
}));
