import { MAX_MESSAGE_LENGTH } from '@corsia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, TextInput, View } from 'react-native';

import { Banner, IconButton, IconTile } from '@/components';
import { useDevice } from '@/hooks/useDevice';
import { useFormatters } from '@/hooks/useFormatters';
import {
  createThemedStyles,
  fontFamilies,
  sizes,
  spacing,
  useTheme,
} from '@/theme';

import { type ComposerError, useComposer } from '../hooks/useComposer';
import {
  MAX_QUEUED_MESSAGE_COUNT,
  type MessageQueue,
} from '../queue/createMessageQueue';
import type { AttachedBooking } from '../queue/queuedMessage';
import { ComposerAttachment } from './ComposerAttachment';

interface ComposerProps {
  messageQueue: MessageQueue;
  booking: AttachedBooking | null;
  onRemoveBooking: () => void;
  onEnqueued: () => void;
}

function ComposerErrorBanner({
  composerError,
}: {
  composerError: ComposerError;
}): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const { formatInteger } = useFormatters();
  const { externalApps } = useDevice();
  const settingsAction = {
    label: t('common:actions.openSettings'),
    onPress: () => void externalApps.openSettings(),
  };

  return (
    <Banner
      tone="error"
      message={t(`composer.errors.${composerError}`, {
        maxLength: formatInteger(MAX_MESSAGE_LENGTH),
        maxCount: MAX_QUEUED_MESSAGE_COUNT,
      })}
      action={composerError === 'photoDenied' ? settingsAction : undefined}
    />
  );
}

/** The only reader of the draft, so that a keystroke re-renders nothing outside it. */
export function Composer({
  messageQueue,
  booking,
  onRemoveBooking,
  onEnqueued,
}: ComposerProps): ReactElement {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const composer = useComposer({ messageQueue, booking, onEnqueued });

  return (
    <View style={styles.composer}>
      {composer.composerError && (
        <ComposerErrorBanner composerError={composer.composerError} />
      )}
      {booking && (
        <ComposerAttachment
          thumbnail={<IconTile name="car-sport-outline" />}
          label={t('bookingLabel', { reference: booking.reference })}
          removeLabel={t('composer.removeBooking')}
          onRemove={onRemoveBooking}
        />
      )}
      {composer.photo && (
        <ComposerAttachment
          thumbnail={
            <Image
              source={{ uri: composer.photo.uri }}
              style={styles.thumbnail}
            />
          }
          label={t('composer.photoAttached')}
          removeLabel={t('composer.removePhoto')}
          onRemove={composer.removePhoto}
        />
      )}
      <View style={styles.inputRow}>
        <IconButton
          icon="image-outline"
          variant="plain"
          label={t('composer.addPhoto')}
          onPress={() => void composer.pickPhoto()}
        />
        <TextInput
          multiline
          aria-label={t('composer.label')}
          placeholder={t('composer.label')}
          placeholderTextColor={colors.textSecondary}
          keyboardAppearance={scheme}
          value={composer.text}
          onChangeText={composer.changeText}
          style={styles.input}
        />
        <IconButton
          icon="arrow-up"
          variant="primary"
          label={t('composer.send')}
          disabled={!composer.canSend}
          onPress={() => void composer.sendDraft()}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  composer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  thumbnail: { width: 56, height: 56, borderRadius: spacing.sm },
  inputRow: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: 132,
    paddingHorizontal: spacing.lg,
    paddingTop: 11,
    paddingBottom: 11,
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.surfaceMuted,
    color: colors.text,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    lineHeight: 22,
    outlineColor: colors.primary,
  },
}));
