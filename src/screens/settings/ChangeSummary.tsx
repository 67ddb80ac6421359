import { CONTRACT_ILLUSTRATIONS } from '../../components/ContractOptions';
import { CountryFlag } from '../../components/CountryFlag';
import { getCountryName } from '../../data/countries';
import { useFormatter } from '../../i18n/useFormatter';
import { Illustration } from '../../ui/Illustration';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { Tile } from '../../ui/Tile';
import type { SourceChange } from './useProfileChange';

/** Shows the country or contract that the user has just chosen. */
export function ChangeSummary({ change }: { change: SourceChange }) {
  const { t, language } = useFormatter();
  const isCountryChange = 'country' in change;

  return (
    <Row>
      <Tile size={56} tone="neutral">
        {isCountryChange ? (
          <CountryFlag country={change.country} size={30} />
        ) : (
          <Illustration
            name={CONTRACT_ILLUSTRATIONS[change.contractType]}
            size={38}
          />
        )}
      </Tile>
      <Stack flex={1} gap="none">
        <Text variant="heading">
          {isCountryChange
            ? getCountryName(change.country, language)
            : t(`settings.contract.types.${change.contractType}`)}
        </Text>
        <Text color="textSecondary">{t('settings.defaults.message')}</Text>
      </Stack>
    </Row>
  );
}
