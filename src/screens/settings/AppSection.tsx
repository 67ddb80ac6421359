import Info from 'lucide-react-native/icons/info';
import Moon from 'lucide-react-native/icons/moon';
import Shield from 'lucide-react-native/icons/shield';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';
import { APPEARANCES } from '../../domain/Preferences';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useAppActions, useAppStore } from '../../hooks/useAppStore';
import { useRootNavigation } from '../../navigation/routes';
import { Icon } from '../../ui/Icon';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { OptionSheet } from '../../ui/OptionSheet';
import { SheetRow } from './SheetRow';

const APPEARANCE_ICONS = { system: Smartphone, light: Sun, dark: Moon };

export function AppSection() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const selectedAppearance = useAppStore(state => state.preferences.appearance);
  const { setAppearance } = useAppActions();
  const runAction = useActionRunner();

  return (
    <ListGroup title={t('settings.sections.app')}>
      <SheetRow
        icon={Moon}
        title={t('settings.appearance.title')}
        value={t(`settings.appearance.${selectedAppearance}`)}
        renderSheet={sheetProps => (
          <OptionSheet
            {...sheetProps}
            options={APPEARANCES.map(appearance => ({
              value: appearance,
              title: t(`settings.appearance.${appearance}`),
              leading: (
                <Icon icon={APPEARANCE_ICONS[appearance]} color="primary" />
              ),
            }))}
            selectedValue={selectedAppearance}
            onSelect={appearance => runAction(() => setAppearance(appearance))}
          />
        )}
      />
      <ListRow
        icon={Shield}
        title={t('settings.privacy')}
        onPress={() => navigation.navigate('Privacy')}
      />
      <ListRow
        icon={Info}
        title={t('settings.about')}
        onPress={() => navigation.navigate('About')}
      />
    </ListGroup>
  );
}
