import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, type IconButtonVariant } from '../IconButton/IconButton';

interface BackButtonProps {
  variant?: IconButtonVariant;
  /** Replaces the default action, `navigation.goBack()`. */
  onPress?: () => void;
}

export function BackButton({
  variant,
  onPress,
}: BackButtonProps): ReactElement {
  const { t } = useTranslation('common');
  const navigation = useNavigation();

  return (
    <IconButton
      icon="chevron-back"
      label={t('actions.back')}
      variant={variant}
      onPress={onPress ?? (() => navigation.goBack())}
    />
  );
}
