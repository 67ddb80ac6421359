import { memo, useContext, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { RADII } from '../../ui/tokens';
import { CAMERA_BACKGROUND, SCRIM_OPACITY } from './cameraColors';
import { CAMERA_HEADER_HEIGHT, CameraHeader } from './CameraHeader';
import { ScanContext } from './ScanContext';

function PhotoImage() {
  const { t } = useTranslation();
  const { photoUri } = useContext(ScanContext);
  return photoUri ? (
    <Image
      accessible
      aria-label={t('scanner.photo')}
      source={{ uri: photoUri }}
      fadeDuration={0}
      style={StyleSheet.absoluteFill}
    />
  ) : null;
}

function FrozenPhotoContent() {
  const gradientId = useId();
  const headerBottom = useSafeAreaInsets().top + CAMERA_HEADER_HEIGHT;

  return (
    <View style={styles.container}>
      <View style={styles.photo}>
        <PhotoImage />
      </View>
      <View aria-hidden style={styles.scrim}>
        <Svg width="100%" height={2 * headerBottom}>
          <Defs>
            <LinearGradient id={gradientId} x1="0%" y1="0%" x2="0%" y2="100%">
              <Stop
                offset={0.35}
                stopColor={CAMERA_BACKGROUND}
                stopOpacity={SCRIM_OPACITY}
              />
              <Stop offset={1} stopColor={CAMERA_BACKGROUND} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <CameraHeader />
    </View>
  );
}

/** The photo under the camera header. It takes the height that the review panel leaves free. */
export const FrozenPhoto = memo(FrozenPhotoContent);

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  // Continues behind the panel's rounded corners.
  photo: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    bottom: -RADII.sheet,
    backgroundColor: CAMERA_BACKGROUND,
  },
  scrim: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
});
