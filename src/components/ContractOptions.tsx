import { findCountry } from '../data/countries';
import { getDefaultWeeklyHours } from '../domain/profile/getDefaultWeeklyHours';
import { CONTRACT_TYPES, type ContractType } from '../domain/profile/Profile';
import { useFormatter } from '../i18n/useFormatter';
import type { IllustrationName } from '../ui/illustrations';
import { OptionCard } from '../ui/OptionCard';
import { Stack } from '../ui/Stack';

export const CONTRACT_ILLUSTRATIONS: Record<ContractType, IllustrationName> = {
  fullTime: 'briefcase',
  partTime: 'alarm_clock',
  freelance: 'laptop',
  civilService: 'classical_building',
};

interface ContractOptionsProps {
  /** Selects the full-time hours. */
  country: string;
  selectedContractType: ContractType;
  onSelect: (contractType: ContractType) => void;
}

export function ContractOptions({
  country,
  selectedContractType,
  onSelect,
}: ContractOptionsProps) {
  const { t } = useFormatter();
  return (
    <Stack role="radiogroup" aria-label={t('settings.contract.title')}>
      {CONTRACT_TYPES.map(contractType => (
        <OptionCard
          key={contractType}
          illustration={CONTRACT_ILLUSTRATIONS[contractType]}
          illustrationSize={60}
          title={t(`settings.contract.types.${contractType}`)}
          subtitle={t('settings.contract.usualHours', {
            hours: t('units.quantity.hours', {
              count: getDefaultWeeklyHours(contractType, findCountry(country)),
            }),
          })}
          isSelected={contractType === selectedContractType}
          onPress={() => onSelect(contractType)}
        />
      ))}
    </Stack>
  );
}
