import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme, type ColorName } from '@/theme';

import type { ButtonAction } from '../Button/Button';
import { Icon, type IconName } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { useAnnouncement } from '../useAnnouncement';
import { styles } from './styles';

const TONES = {
  success: {
    content: 'primary',
    background: 'primaryContainer',
    defaultIcon: 'shield-checkmark-outline',
  },
  warning: {
    content: 'warning',
    background: 'warningContainer',
    defaultIcon: 'time-outline',
  },
  error: {
    content: 'error',
    background: 'errorContainer',
    defaultIcon: 'alert-circle-outline',
  },
  info: {
    content: 'textSecondary',
    background: 'surfaceMuted',
    defaultIcon: 'information-circle-outline',
  },
} satisfies Record<
  string,
  { content: ColorName; background: ColorName; defaultIcon: IconName }
>;

type BannerTone = keyof typeof TONES;

interface BannerProps {
  message: string;
  tone?: BannerTone;
  title?: string;
  icon?: IconName;
  action?: ButtonAction;
}

export function Banner({
  message,
  tone = 'info',
  title,
  icon,
  action,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { content, background, defaultIcon } = TONES[tone];
  const isError = tone === 'error';
  useAnnouncement(isError ? message : undefined);

  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      <View style={styles.body}>
        <Icon name={icon ?? defaultIcon} size={18} color={content} />
        <View style={styles.texts}>
          {title !== undefined && (
            <Text
              variant="captionMedium"
              color={content}
              style={styles.emphasis}
            >
              {title}
            </Text>
          )}
          <Text
            role={isError ? 'alert' : undefined}
            variant="captionMedium"
            color={content}
          >
            {message}
          </Text>
        </View>
      </View>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text
            variant="captionMedium"
            color={content}
            align="right"
            style={[styles.emphasis, styles.actionLabel]}
          >
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
