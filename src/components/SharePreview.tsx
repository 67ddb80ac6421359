import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useActionRunner } from '../hooks/useActionRunner';
import { useServices } from '../hooks/useServices';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { SheetFooter } from '../ui/SheetFooter';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { useToast } from '../ui/useToast';

interface SharePreviewProps {
  text: string;
  onShared: () => void;
  /** Options that change `text`. */
  children?: ReactNode;
}

/** The content of a share sheet: it shows the exact text before anything leaves the app. */
export function SharePreview({ text, onShared, children }: SharePreviewProps) {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { showToast } = useToast();
  const runAction = useActionRunner();

  function shareText() {
    return sharing
      .shareText(text)
      .then(onShared, () =>
        showToast({ message: t('app.shareFailed'), tone: 'danger' }),
      );
  }

  return (
    <Stack>
      <Card>
        <Text selectable>{text}</Text>
      </Card>
      {children}
      <SheetFooter>
        <Button
          icon={Share}
          label={t('app.shareText')}
          onPress={() => runAction(shareText)}
        />
      </SheetFooter>
    </Stack>
  );
}
