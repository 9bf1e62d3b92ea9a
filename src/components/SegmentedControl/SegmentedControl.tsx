import { useState, type ReactElement } from 'react';
import {
  Animated,
  View,
  type LayoutRectangle,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { COMPACT_FONT_SCALE_LIMIT, useTimingValue } from '@/theme';

import { Icon, type IconName } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './styles';

const VARIANTS = {
  plain: {
    textVariant: 'bodyStrong',
    color: 'textSecondary',
    selectedColor: 'text',
  },
  header: { textVariant: 'label', color: 'onInverse', selectedColor: 'brand' },
} as const;

export interface SegmentOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  selectedIcon?: IconName;
}

interface SegmentedControlProps<Value> {
  /** Read by screen readers; not displayed. */
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  variant?: keyof typeof VARIANTS;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  variant = 'plain',
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const [layouts, setLayouts] = useState<
    Partial<Record<Value, LayoutRectangle>>
  >({});
  const { textVariant, color, selectedColor } = VARIANTS[variant];
  const selectedLayout = layouts[value];

  return (
    <View
      role="tablist"
      aria-label={label}
      style={[styles.track, styles[`${variant}Track`]]}
    >
      {selectedLayout && (
        <Indicator
          layout={selectedLayout}
          style={[styles.indicator, styles[`${variant}Indicator`]]}
        />
      )}
      {options.map(option => {
        const isSelected = option.value === value;
        const icon =
          (isSelected ? option.selectedIcon : undefined) ?? option.icon;
        const contentColor = isSelected ? selectedColor : color;

        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            onLayout={({ nativeEvent: { layout } }) =>
              setLayouts(current => ({ ...current, [option.value]: layout }))
            }
            style={[styles.segment, styles[`${variant}Segment`]]}
          >
            {icon && <Icon name={icon} size={21} color={contentColor} />}
            <Text
              variant={textVariant}
              color={contentColor}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

interface IndicatorProps {
  layout: LayoutRectangle;
  style: StyleProp<ViewStyle>;
}

function Indicator({ layout, style }: IndicatorProps): ReactElement {
  const translateX = useTimingValue(layout.x);

  return (
    <Animated.View
      style={[style, { width: layout.width, transform: [{ translateX }] }]}
    />
  );
}
