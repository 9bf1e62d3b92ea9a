import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton, Text } from '@/components';
import { createThemedStyles, radii, spacing } from '@/theme';

interface ComposerAttachmentProps {
  thumbnail: ReactNode;
  label: string;
  removeLabel: string;
  onRemove: () => void;
}

export function ComposerAttachment({
  thumbnail,
  label,
  removeLabel,
  onRemove,
}: ComposerAttachmentProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.attachment}>
      {thumbnail}
      <Text variant="bodyMedium" style={styles.label}>
        {label}
      </Text>
      <IconButton
        icon="close"
        variant="plain"
        label={removeLabel}
        onPress={onRemove}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  attachment: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.xs,
    paddingLeft: 6,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
  },
  label: { flex: 1 },
}));
