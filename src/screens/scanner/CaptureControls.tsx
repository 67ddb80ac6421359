import Lock from 'lucide-react-native/icons/lock';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createThemedStyles } from '../../ui/createThemedStyles';
import { Icon } from '../../ui/Icon';
import { PressableScale } from '../../ui/PressableScale';
import { Row } from '../../ui/Row';
import { Spinner } from '../../ui/Spinner';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { RADII, SCREEN_GUTTER, SPACING } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/useAnnouncement';

export const CAPTURE_CONTROLS_HEIGHT = 184;

const CAPTURE_BUTTON_SIZE = 80;
/** Larger text would exceed `CAPTURE_CONTROLS_HEIGHT` and cover the viewfinder. */
const MAX_FONT_SCALE = 1.4;
/** A faster capture goes straight to the review, without a flash of the spinner. */
const SPINNER_DELAY_MS = 150;

export type CaptureStatus = 'startingCamera' | 'loadingModel' | 'ready';

interface CaptureControlsProps {
  status: CaptureStatus;
  onCapture: () => void;
}

export function CaptureControls({ status, onCapture }: CaptureControlsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isCapturing, setIsCapturing] = useState(false);
  const spinnerTimeoutId = useRef<ReturnType<typeof setTimeout>>(undefined);
  const statusText = t(
    `scanner.status.${isCapturing ? 'recognizing' : status}`,
  );
  const isBusy = isCapturing || status !== 'ready';
  useAnnouncement(isBusy ? undefined : statusText);

  useEffect(() => () => clearTimeout(spinnerTimeoutId.current), []);

  function handlePress(): void {
    spinnerTimeoutId.current ??= setTimeout(
      () => setIsCapturing(true),
      SPINNER_DELAY_MS,
    );
    onCapture();
  }

  return (
    <Stack gap="xl" align="center" style={styles.controls}>
      <Stack gap="xs" align="center" style={styles.texts}>
        <Text
          role="heading"
          variant="heading"
          color="onHero"
          align="center"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {statusText}
        </Text>
        <Row gap="xs">
          <Icon icon={Lock} size={14} color="onHero" />
          <Text
            variant="caption"
            color="onHero"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {t('scanner.privacyNote')}
          </Text>
        </Row>
      </Stack>
      <PressableScale
        aria-label={t('scanner.capture')}
        aria-busy={isBusy}
        isDisabled={isBusy}
        onPress={handlePress}
        style={styles.button}
      >
        <Stack
          flex={1}
          align="center"
          justify="center"
          style={[styles.buttonFill, isBusy && styles.busyButtonFill]}
        >
          {isBusy && <Spinner color="onHero" />}
        </Stack>
      </PressableScale>
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  controls: { paddingHorizontal: SCREEN_GUTTER, paddingBottom: SPACING.md },
  texts: { alignSelf: 'stretch' },
  button: {
    width: CAPTURE_BUTTON_SIZE,
    height: CAPTURE_BUTTON_SIZE,
    padding: SPACING.xs,
    borderRadius: RADII.pill,
    borderWidth: 4,
    borderColor: colors.onHero,
  },
  buttonFill: { borderRadius: RADII.pill, backgroundColor: colors.onHero },
  busyButtonFill: { backgroundColor: colors.heroSurface },
}));
