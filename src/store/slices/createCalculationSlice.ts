import {
  applyDecision,
  type DecisionChoice,
} from '../../domain/calculation/applyDecision';
import type { Calculation } from '../../domain/calculation/Calculation';
import type { Preferences } from '../../domain/Preferences';
import { convertMoney } from '../../domain/rates/convertMoney';
import { requireCalculation, requireProfile } from '../AppState';
import {
  prepareCalculation,
  type CalculationInput,
} from '../prepareCalculation';
import { markPhraseShown, selectNextPhrase } from '../selectNextPhrase';
import type { SliceContext } from '../SliceContext';

const MAX_RECENT_CURRENCY_COUNT = 4;

type CalculationDetails = Partial<
  Pick<Calculation, 'label' | 'category' | 'recurrence' | 'expectedUseCount'>
>;

function addRecentCurrency(
  preferences: Preferences,
  currency: string,
): Preferences {
  const currencies = new Set([currency, ...preferences.recentCurrencies]);
  return {
    ...preferences,
    recentCurrencies: [...currencies].slice(0, MAX_RECENT_CURRENCY_COUNT),
  };
}

function replaceCalculation(
  calculations: Calculation[],
  replacement: Calculation,
): Calculation[] {
  return calculations.map(calculation =>
    calculation.id === replacement.id ? replacement : calculation,
  );
}

export function createCalculationSlice({
  persistence,
  services: { clock },
}: SliceContext) {
  function editCalculation(
    calculationId: string,
    applyEdit: (calculation: Calculation) => Calculation,
  ): Promise<void> {
    return persistence.updateData(data => ({
      calculations: replaceCalculation(
        data.calculations,
        applyEdit(requireCalculation(data, calculationId)),
      ),
    }));
  }

  return {
    /** Saves a price that the user typed or confirmed. A foreign price needs a cached rate. */
    addCalculation(input: CalculationInput): Promise<Calculation> {
      return persistence.runTransaction(async (data, saveChanges) => {
        const { currency } = requireProfile(data);
        const convertedPrice = convertMoney(
          { amount: input.price, currency: input.currency },
          currency,
          data.rateCache,
        );
        if (!convertedPrice) {
          throw new Error(
            `rateCache has no rate from ${input.currency} to ${currency}`,
          );
        }
        const { calculation, changes } = prepareCalculation(
          data,
          input,
          convertedPrice,
          clock.getCurrentTime(),
        );
        const preferences =
          input.currency === currency
            ? data.preferences
            : addRecentCurrency(data.preferences, input.currency);
        await saveChanges({ ...changes, preferences });
        return calculation;
      });
    },

    updateCalculation(
      calculationId: string,
      details: CalculationDetails,
    ): Promise<void> {
      return editCalculation(calculationId, calculation => ({
        ...calculation,
        ...details,
      }));
    },

    decideCalculation(
      calculationId: string,
      choice: DecisionChoice,
    ): Promise<void> {
      return editCalculation(calculationId, calculation =>
        applyDecision(calculation, choice, clock.getCurrentTime()),
      );
    },

    /** Undoes a decision, given the entry as it was before. */
    restoreDecision({
      id,
      decision,
      decidedAt,
      deferredUntil,
    }: Calculation): Promise<void> {
      return editCalculation(id, calculation => ({
        ...calculation,
        decision,
        decidedAt,
        deferredUntil,
      }));
    },

    replacePhrase(calculationId: string): Promise<void> {
      return persistence.updateData(data => {
        const calculation = requireCalculation(data, calculationId);
        const { phraseId, progress } = selectNextPhrase(
          calculation.minutes,
          markPhraseShown(data.progress, calculation.phraseId),
        );
        return {
          calculations: replaceCalculation(data.calculations, {
            ...calculation,
            phraseId,
          }),
          progress,
        };
      });
    },

    deleteCalculation(calculationId: string): Promise<void> {
      return persistence.updateData(({ calculations }) => ({
        calculations: calculations.filter(({ id }) => id !== calculationId),
      }));
    },

    clearCalculations(): Promise<void> {
      return persistence.updateData(() => ({ calculations: [] }));
    },
  };
}
