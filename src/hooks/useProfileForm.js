import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { profileSchema, toProfileForm } from '../domain/profile';
import { useAction } from './useAction';
import { useServices } from './useServices';
import { useStore } from './useStore';

export function useProfileForm() {
  const { profile, settings } = useServices();
  const savedRelayAddress = useStore(
    profile.state,
    ({ identity }) => identity?.relayAddress,
  );
  const savedValues = () =>
    toProfileForm(profile.state.get().identity, settings.state.get());
  const saving = useAction();
  const { control, formState, handleSubmit, reset, setFocus } = useForm({
    defaultValues: savedValues(),
    resolver: zodResolver(profileSchema({ savedRelayAddress })),
  });

  const save = handleSubmit(values =>
    saving.run(async () => {
      await profile.save(values);
      reset(savedValues());
    }),
  );

  return {
    control,
    save,
    saving,
    hasSavedSecret: Boolean(savedRelayAddress),
    isDirty: formState.isDirty,
    firstError: Object.values(formState.errors)[0]?.message,
    setFocus,
  };
}
