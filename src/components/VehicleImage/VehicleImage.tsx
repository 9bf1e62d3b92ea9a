import type { IllustrationKey } from '@corsia/domain';
import { useState, type ReactElement } from 'react';
import { Image, View, type StyleProp, type ViewStyle } from 'react-native';

import { vehicleIllustrations } from '@/assets/vehicles';

import { Gradient } from '../Gradient/Gradient';
import { styles } from './styles';

interface VehicleImageProps {
  illustrationKey: IllustrationKey;
  /** Shown instead of the illustration, unless it fails to load. */
  photoUrl?: string | null;
  showGradient?: boolean;
  /** The image fills the width inside any padding, and shrinks to fit a fixed height. */
  style?: StyleProp<ViewStyle>;
}

export function VehicleImage({
  illustrationKey,
  photoUrl,
  showGradient = false,
  style,
}: VehicleImageProps): ReactElement {
  const [failedUrl, setFailedUrl] = useState<typeof photoUrl>();
  const source =
    photoUrl && photoUrl !== failedUrl
      ? { uri: photoUrl }
      : vehicleIllustrations[illustrationKey];

  return (
    <View aria-hidden style={[styles.frame, style]}>
      {showGradient && (
        <Gradient startColor="imageGradientStart" endColor="imageGradientEnd" />
      )}
      <View style={styles.imageBox}>
        <Image
          source={source}
          resizeMode="contain"
          style={styles.image}
          onError={() => setFailedUrl(photoUrl)}
        />
      </View>
    </View>
  );
}
