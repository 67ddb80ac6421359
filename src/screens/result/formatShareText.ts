import { describeCalculation } from '../../components/describeCalculation';
import type { Calculation } from '../../domain/calculation/Calculation';
import type { Formatter } from '../../i18n/createFormatter';
import { formatShockPhrase } from '../../i18n/formatShockPhrase';

function formatSubject(
  calculation: Calculation,
  isPriceIncluded: boolean,
  { t, language, formatMoney }: Formatter,
): string | undefined {
  const { name } = describeCalculation(calculation, language);
  if (isPriceIncluded) {
    const price = formatMoney(calculation.price, calculation.currency);
    return name ? t('result.share.nameAndPrice', { name, price }) : price;
  }
  // A challenge product has a published price, so its name would reveal the salary too.
  return calculation.source === 'challenge' ? undefined : name;
}

/** A price beside its work time reveals the salary, so the text has it only on request. */
export function formatShareText(
  calculation: Calculation,
  isPriceIncluded: boolean,
  formatter: Formatter,
): string {
  const { t, formatWorkTime } = formatter;
  const subject = formatSubject(calculation, isPriceIncluded, formatter);
  const workTime = formatWorkTime(
    calculation.minutes,
    calculation.profileSnapshot,
  );
  return [
    subject
      ? t('result.share.named', { subject, workTime })
      : t('result.share.unnamed', { workTime }),
    formatShockPhrase(calculation, formatter),
    t('result.share.signature'),
  ].join('\n');
}
