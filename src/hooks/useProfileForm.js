import { pick } from 'es-toolkit/object';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useProfile, useProfileUpdater } from './useProfile.js';

/** Returns the `control` of a form over profile fields that saves each change unless it is blank. */
export function useProfileForm(fieldNames) {
  const updateProfile = useProfileUpdater();
  const { control, subscribe } = useForm({
    defaultValues: pick(useProfile(), fieldNames),
    mode: 'onChange',
  });
  useEffect(() => {
    function saveChange({ name, values }) {
      if (name === undefined) return;
      const value = typeof values[name] === 'string' ? values[name].trim() : values[name];
      if (value !== '') updateProfile({ [name]: value });
    }
    return subscribe({ formState: { values: true }, callback: saveChange });
  }, [subscribe, updateProfile]);
  return control;
}
