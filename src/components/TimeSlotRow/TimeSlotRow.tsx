import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View, type ScrollView } from 'react-native';

import { Chip } from '../Chip/Chip';
import { ChipRow } from '../ChipRow/ChipRow';
import { Text } from '../Text/Text';
import { styles } from './styles';

interface TimeSlotRowProps {
  label: string;
  /** Distinct labels of similar width, such as times (`HH:mm`) or days. */
  slots: readonly string[];
  value: string | undefined;
  onChange: (slot: string) => void;
}

/** A full-width row of times that keeps the selected one centred. */
export function TimeSlotRow({
  label,
  slots,
  value,
  onChange,
}: TimeSlotRowProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const [viewportWidth, setViewportWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const selectedIndex = slots.findIndex(slot => slot === value);

  useEffect(() => {
    if (selectedIndex >= 0) {
      // Approximates the position by treating the chips as equally wide.
      const slotCenter = ((selectedIndex + 0.5) * contentWidth) / slots.length;
      scrollViewRef.current?.scrollTo({
        x: Math.max(slotCenter - viewportWidth / 2, 0),
        animated: false,
      });
    }
  }, [selectedIndex, slots.length, contentWidth, viewportWidth]);

  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <Text variant="overline" color="textSecondary" style={styles.label}>
        {label}
      </Text>
      <ChipRow
        ref={scrollViewRef}
        onLayout={event => setViewportWidth(event.nativeEvent.layout.width)}
        onContentSizeChange={setContentWidth}
      >
        {slots.map(slot => (
          <Chip
            key={slot}
            tabular
            label={slot}
            selected={slot === value}
            onPress={() => onChange(slot)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
