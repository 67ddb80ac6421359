import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../../navigation/routes';
import { IconButton } from '../../ui/IconButton';

export function CloseButton({ variant }: { variant?: 'surface' | 'hero' }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <IconButton
      variant={variant}
      icon={X}
      label={t('common.close')}
      onPress={() => navigation.goBack()}
    />
  );
}
