import ScanLine from 'lucide-react-native/icons/scan-line';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { useIsNarrowWindow } from '../../ui/useIsNarrowWindow';

export function ResultFooter({ onShare }: { onShare: () => void }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isNarrow = useIsNarrowWindow();

  // popTo returns to a Scanner in the stack, or else replaces this screen with one.
  const scanButton = (
    <Button
      icon={ScanLine}
      label={t('result.scanAnother')}
      onPress={() => navigation.popTo('Scanner')}
    />
  );

  // Two labelled buttons would stack in a narrow window and cover the phrase.
  return isNarrow ? (
    <Row gap="sm">
      <IconButton icon={Share} label={t('common.share')} onPress={onShare} />
      <Stack flex={1}>{scanButton}</Stack>
    </Row>
  ) : (
    <ButtonRow>
      <Button
        variant="secondary"
        icon={Share}
        label={t('common.share')}
        onPress={onShare}
      />
      {scanButton}
    </ButtonRow>
  );
}
