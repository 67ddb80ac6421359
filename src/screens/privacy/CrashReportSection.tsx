import Bug from 'lucide-react-native/icons/bug';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { appConfig } from '../../config/appConfig';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useAppActions, useAppStore } from '../../hooks/useAppStore';
import { ListGroup } from '../../ui/ListGroup';
import { Notice } from '../../ui/Notice';
import { Stack } from '../../ui/Stack';
import { SwitchRow } from '../../ui/SwitchRow';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';

export function CrashReportSection() {
  const { t } = useTranslation();
  const isEnabled = useAppStore(state => state.isCrashReportingEnabled);
  const { setCrashReportingEnabled } = useAppActions();
  const runAction = useActionRunner({ shouldBlockSecondTap: false });
  const { crashReportUrl } = appConfig;

  return (
    <ListGroup title={t('privacy.crashReports.title')}>
      <SwitchRow
        icon={Bug}
        title={t('privacy.crashReports.allow')}
        value={isEnabled}
        onValueChange={value =>
          runAction(() => setCrashReportingEnabled(value))
        }
      />
      <Stack style={styles.explanation}>
        <Text variant="caption" color="textSecondary">
          {t('privacy.crashReports.detail')}
        </Text>
        <Notice
          message={
            crashReportUrl
              ? t('privacy.crashReports.destination', {
                  host: new URL(crashReportUrl).hostname,
                })
              : t('privacy.crashReports.noDestination')
          }
        />
      </Stack>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  explanation: { padding: SPACING.lg, paddingTop: SPACING.md },
});
