import { findCatalogItem } from '../data/catalogItems';
import { findChallengeItem } from '../data/challengeItems';
import type { Calculation } from '../domain/calculation/Calculation';
import { getChallengeName } from '../domain/challenge/getChallengeName';
import type { Language } from '../domain/Language';
import type { IllustrationName } from '../ui/illustrations';
import { CATEGORY_STYLES } from './categoryStyles';

interface CalculationDescription {
  /** Absent for a typed price that the user has not named. */
  name?: string;
  illustration: IllustrationName;
}

function describeProduct(
  { catalogItemId, challengeId }: Calculation,
  language: Language,
): CalculationDescription | undefined {
  const catalogItem = catalogItemId && findCatalogItem(catalogItemId);
  if (catalogItem) {
    return {
      name: catalogItem.names[language],
      illustration: catalogItem.illustration,
    };
  }
  const challengeItem = challengeId && findChallengeItem(challengeId);
  if (challengeItem) {
    return {
      name: getChallengeName(challengeItem, language),
      illustration: challengeItem.illustration,
    };
  }
  return undefined;
}

export function describeCalculation(
  calculation: Calculation,
  language: Language,
): CalculationDescription {
  const { label, category } = calculation;
  const product = describeProduct(calculation, language);
  return {
    name: label ?? product?.name,
    illustration:
      product?.illustration ??
      (category ? CATEGORY_STYLES[category].illustration : 'label'),
  };
}
