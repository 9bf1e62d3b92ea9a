import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, Text } from '@/components';
import { createThemedStyles } from '@/theme';

const WORDMARKS: Record<string, string> = {
  visa: 'VISA',
  american_express: 'AMEX',
};
const CIRCLE_SIZE = 16;

function BrandSymbol({ brand }: { brand: string }): ReactElement {
  const styles = useStyles();
  const wordmark = WORDMARKS[brand];

  if (wordmark) {
    return (
      <Text variant="overline" color="onInverse" allowFontScaling={false}>
        {wordmark}
      </Text>
    );
  }
  if (brand === 'mastercard') {
    return (
      <>
        <View style={styles.circle} />
        <View style={[styles.circle, styles.overlappingCircle]} />
      </>
    );
  }
  return <Icon name="card" size={18} color="onInverse" />;
}

export function CardBrandMark({ brand }: { brand: string }): ReactElement {
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.mark}>
      <BrandSymbol brand={brand} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  mark: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    width: 46,
    height: 32,
    borderRadius: 7,
    backgroundColor: colors.surfaceInverse,
  },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    borderRadius: CIRCLE_SIZE / 2,
    backgroundColor: colors.onInverse,
  },
  overlappingCircle: {
    marginLeft: -6,
    backgroundColor: colors.accent,
    opacity: 0.9,
  },
}));
