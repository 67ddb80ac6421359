import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

/**
 * Validates a form that shows errors again when `schema` changes, since its messages depend on the
 * language and the currency. `schema` must be memoised.
 */
export function useRevalidation<Values extends FieldValues, Output>(
  { formState, trigger }: UseFormReturn<Values, unknown, Output>,
  schema: z.ZodType,
): void {
  const hasErrors = Object.keys(formState.errors).length > 0;

  useEffect(() => {
    if (hasErrors) {
      trigger();
    }
  }, [hasErrors, schema, trigger]);
}
