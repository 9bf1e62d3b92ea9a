import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '../EmptyState/EmptyState';
import { useStyles } from './styles';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces a tree that failed to render with a screen whose Retry mounts it again. */
export class ErrorBoundary extends Component<
  { children: ReactNode },
  ErrorBoundaryState
> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (this.state.hasError) {
      return (
        <ErrorFallback onRetry={() => this.setState({ hasError: false })} />
      );
    }
    return this.props.children;
  }
}

function ErrorFallback({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation('common');
  const styles = useStyles();

  return (
    <View style={styles.screen}>
      <EmptyState
        icon="construct-outline"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('actions.retry'), onPress: onRetry }}
      />
    </View>
  );
}
