import { useUnsavedChanges } from '../../components/FormSheet';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useAppActions, useProfile } from '../../hooks/useAppStore';
import { useProfileForm } from '../../hooks/useProfileForm';
import type { FixedCostsErrorField } from '../../i18n/profileForm';
import type { ProfileInput } from '../../store/slices/createProfileSlice';

export interface ProfileEditorProps {
  onSaved: () => void;
}

/** The state of a form that edits the stored profile inside a `FormSheet`. */
export function useProfileEditor(
  onSaved: () => void,
  fixedCostsErrorField?: FixedCostsErrorField,
) {
  const profile = useProfile();
  const { updateProfile } = useAppActions();
  const runAction = useActionRunner();
  const { form, preview } = useProfileForm(
    profile,
    profile.currency,
    fixedCostsErrorField,
  );
  useUnsavedChanges(form.formState.isDirty);

  function saveChanges(changes: Partial<ProfileInput>): Promise<void> {
    return runAction(() => updateProfile(changes).then(onSaved));
  }

  return {
    profile,
    control: form.control,
    preview,
    saveChanges,
    submitForm: form.handleSubmit(saveChanges),
  };
}
