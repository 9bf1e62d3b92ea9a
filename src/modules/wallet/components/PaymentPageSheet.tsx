import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { BottomSheet, EmptyState } from '@/components';
import { useDevice } from '@/hooks/useDevice';
import { useServices } from '@/hooks/useServices';
import { createThemedStyles, useTheme } from '@/theme';

interface PaymentPageSheetProps {
  /** `null` closes the sheet. The outcome arrives in the booking or the saved cards, never from the page. */
  url: string | null;
  onClose: () => void;
  /** Called as the sheet starts to open. */
  onShow?: () => void;
  /** Called after the closing animation, when iOS can navigate. */
  onHidden?: () => void;
}

function PaymentPage({
  url,
  onReturn,
}: {
  url: string;
  onReturn: () => void;
}): ReactElement {
  const { t } = useTranslation(['wallet', 'common']);
  const { WebView } = useDevice();
  const { api } = useServices();
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>(
    'loading',
  );
  // A new URL would reload the page and lose the typed card, so a later theme change is ignored.
  const [theme] = useState(scheme);

  if (status === 'failed') {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('paymentPage.failedTitle')}
        message={t('paymentPage.failedMessage')}
        action={{
          label: t('common:actions.retry'),
          onPress: () => setStatus('loading'),
        }}
      />
    );
  }

  return (
    <View style={styles.page}>
      <WebView
        url={`${api.resolveUrl(url)}&theme=${theme}`}
        accessibilityLabel={t('paymentPage.title')}
        onLoad={() =>
          setStatus(current => (current === 'loading' ? 'loaded' : current))
        }
        onError={() => setStatus('failed')}
        onReturn={onReturn}
        style={styles.page}
      />
      {status === 'loading' && (
        <View style={[StyleSheet.absoluteFill, styles.loading]}>
          <ActivityIndicator
            aria-label={t('common:loading')}
            size="large"
            color={colors.primary}
          />
        </View>
      )}
    </View>
  );
}

export function PaymentPageSheet({
  url,
  onClose,
  onShow,
  onHidden,
}: PaymentPageSheetProps): ReactElement {
  const { t } = useTranslation('wallet');

  return (
    <BottomSheet
      isVisible={url !== null}
      onClose={onClose}
      onShow={onShow}
      onHidden={onHidden}
      title={t('paymentPage.title')}
      scrollable={false}
      padded={false}
      fullHeight
    >
      {url !== null && <PaymentPage key={url} url={url} onReturn={onClose} />}
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: { flex: 1 },
  loading: { justifyContent: 'center', backgroundColor: colors.surface },
}));
