import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../navigation/routes';
import { ScreenHeader } from '../ui/ScreenHeader';

export function BackHeader({
  title,
  actions,
}: {
  title: string;
  actions?: ReactNode;
}) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <ScreenHeader
      title={title}
      actions={actions}
      backLabel={t('common.back')}
      onBack={() => navigation.goBack()}
    />
  );
}
