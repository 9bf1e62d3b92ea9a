import {
  getPointsValueCents,
  REFERRAL_DISCOUNT_CENTS,
  REFERRAL_REWARD_POINTS,
} from '@corsia/domain';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, ListRow, showToast, Text } from '@/components';
import { useDevice } from '@/hooks/useDevice';
import { useFormatters } from '@/hooks/useFormatters';
import { createThemedStyles, radii, sizes, spacing } from '@/theme';

export function InviteRow(): ReactElement {
  const { t } = useTranslation('club');
  const { formatPrice } = useFormatters();

  return (
    <ListRow
      icon="people-outline"
      iconVariant="tile"
      title={t('invite.title', {
        discount: formatPrice(REFERRAL_DISCOUNT_CENTS),
        reward: formatPrice(getPointsValueCents(REFERRAL_REWARD_POINTS)),
      })}
      subtitle={t('invite.subtitle')}
    />
  );
}

export function InviteCard({
  referralCode,
}: {
  referralCode: string;
}): ReactElement {
  const { t } = useTranslation(['club', 'common']);
  const styles = useStyles();
  const { share } = useDevice();
  const { formatPrice } = useFormatters();
  const sharing = useMutation({
    mutationFn: () =>
      share.shareText(
        t('invite.message', {
          code: referralCode,
          discount: formatPrice(REFERRAL_DISCOUNT_CENTS),
        }),
      ),
    networkMode: 'always',
    onError: () => showToast(t('invite.shareFailed'), 'error'),
  });

  return (
    <Card padded={false}>
      <InviteRow />
      <View style={styles.row}>
        <View style={styles.codeBox}>
          <Text
            selectable
            variant="headline"
            align="center"
            style={styles.code}
          >
            {referralCode}
          </Text>
        </View>
        <Button
          size="small"
          icon="share-outline"
          label={t('common:actions.share')}
          onPress={() => sharing.mutate()}
        />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  codeBox: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    borderRadius: radii.control,
  },
  code: { letterSpacing: 2 },
}));
