import Briefcase from 'lucide-react-native/icons/briefcase';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import Receipt from 'lucide-react-native/icons/receipt';
import Wallet from 'lucide-react-native/icons/wallet';
import { ContractOptions } from '../../components/ContractOptions';
import { FormSheet } from '../../components/FormSheet';
import { calculateHourlyRate } from '../../domain/profile/calculateHourlyRate';
import type { ContractType } from '../../domain/profile/Profile';
import { useProfile } from '../../hooks/useAppStore';
import { useFormatter } from '../../i18n/useFormatter';
import { ListGroup } from '../../ui/ListGroup';
import { Sheet } from '../../ui/Sheet';
import { FixedCostsForm } from './FixedCostsForm';
import { HoursPerDayForm } from './HoursPerDayForm';
import { PayForm } from './PayForm';
import { SheetRow } from './SheetRow';
import { WeeklyHoursForm } from './WeeklyHoursForm';

export function WorkSection({
  onSelectContract,
}: {
  onSelectContract: (contractType: ContractType) => void;
}) {
  const { t, formatMoney, formatNumber } = useFormatter();
  const profile = useProfile();
  const { currency, monthlyFixedCosts } = profile;
  const rate = formatMoney(calculateHourlyRate(profile), currency);

  return (
    <ListGroup title={t('settings.sections.work', { rate })}>
      <SheetRow
        icon={Wallet}
        title={t(`settings.pay.labels.${profile.payPeriod}`)}
        value={formatMoney(profile.payAmount, currency)}
        renderSheet={sheetProps => (
          <FormSheet {...sheetProps} title={t('settings.pay.title')}>
            <PayForm onSaved={sheetProps.onClose} />
          </FormSheet>
        )}
      />
      <SheetRow
        icon={Briefcase}
        title={t('settings.contract.title')}
        value={t(`settings.contract.types.${profile.contractType}`)}
        renderSheet={sheetProps => (
          <Sheet {...sheetProps}>
            <ContractOptions
              country={profile.country}
              selectedContractType={profile.contractType}
              onSelect={contractType => {
                sheetProps.onClose();
                onSelectContract(contractType);
              }}
            />
          </Sheet>
        )}
      />
      <SheetRow
        icon={Calendar}
        title={t('settings.weeklyHours.title')}
        value={formatNumber(profile.weeklyHours)}
        renderSheet={sheetProps => (
          <FormSheet
            {...sheetProps}
            title={t('settings.weeklyHours.sheetTitle')}
          >
            <WeeklyHoursForm onSaved={sheetProps.onClose} />
          </FormSheet>
        )}
      />
      <SheetRow
        icon={Clock}
        title={t('settings.hoursPerDay.title')}
        value={formatNumber(profile.hoursPerDay)}
        renderSheet={sheetProps => (
          <FormSheet
            {...sheetProps}
            title={t('settings.hoursPerDay.sheetTitle')}
          >
            <HoursPerDayForm onSaved={sheetProps.onClose} />
          </FormSheet>
        )}
      />
      <SheetRow
        icon={Receipt}
        title={t('settings.fixedCosts.title')}
        value={
          monthlyFixedCosts
            ? formatMoney(monthlyFixedCosts, currency)
            : t('settings.fixedCosts.unset')
        }
        renderSheet={sheetProps => (
          <FormSheet
            {...sheetProps}
            title={t('settings.fixedCosts.sheetTitle')}
          >
            <FixedCostsForm onSaved={sheetProps.onClose} />
          </FormSheet>
        )}
      />
    </ListGroup>
  );
}
