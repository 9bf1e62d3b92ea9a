import type {
  BottomTabBarProps,
  BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { COMPACT_FONT_SCALE_LIMIT, spacing, useTheme } from '@/theme';

import { Icon, type IconName } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './styles';

const ICON_SIZE = 24;

export function createTabIcon(
  focusedIcon: IconName,
  icon: IconName,
): BottomTabNavigationOptions['tabBarIcon'] {
  return ({ focused, size }) => (
    <Icon
      name={focused ? focusedIcon : icon}
      size={size}
      color={focused ? 'primary' : 'textSecondary'}
    />
  );
}

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement | null {
  const styles = useStyles();
  const isKeyboardVisible = useIsKeyboardVisible();

  // On iOS the keyboard slides over the tab bar.
  if (Platform.OS === 'android' && isKeyboardVisible) {
    return null;
  }

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { paddingBottom: Math.max(insets.bottom, spacing.xs) },
      ]}
    >
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          options={descriptors[route.key]?.options}
          isFocused={index === state.index}
          onPress={() => {
            const event = navigation.emit({
              type: 'tabPress',
              target: route.key,
              canPreventDefault: true,
            });
            if (!event.defaultPrevented) {
              navigation.navigate(route.name);
            }
          }}
        />
      ))}
    </View>
  );
}

interface TabProps {
  options: BottomTabNavigationOptions | undefined;
  isFocused: boolean;
  onPress: () => void;
}

function Tab({ options = {}, isFocused, onPress }: TabProps): ReactElement {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const { colors } = useTheme();
  const { title, tabBarIcon, tabBarBadge: badge } = options;
  const color = isFocused ? 'primary' : 'textSecondary';

  return (
    <Touchable
      role="tab"
      aria-label={
        badge === undefined ? title : t('tabs.labelWithBadge', { title, badge })
      }
      aria-selected={isFocused}
      onPress={onPress}
      style={styles.tab}
    >
      <View>
        {tabBarIcon?.({
          focused: isFocused,
          color: colors[color],
          size: ICON_SIZE,
        })}
        {badge !== undefined && (
          <View style={styles.badge}>
            <Text variant="micro" color="surface" allowFontScaling={false}>
              {badge}
            </Text>
          </View>
        )}
      </View>
      <Text
        variant="micro"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
      >
        {title}
      </Text>
    </Touchable>
  );
}
