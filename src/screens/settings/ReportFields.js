import { Controller } from 'react-hook-form';
import { AppText } from '../../components/AppText';
import { Choice } from '../../components/Choice';
import { TextField } from '../../components/TextField';
import { EmailField } from './profileFields';

const FREQUENCIES = [
  { value: 'off', label: 'Off' },
  { value: 'daily', label: 'Daily' },
  { value: 'weekly', label: 'Weekly' },
  { value: 'monthly', label: 'Monthly' },
];

export const ReportFields = ({ control, hasSavedSecret }) => (
  <>
    <EmailField control={control} />
    <AppText variant="label">Report frequency</AppText>
    <Controller
      control={control}
      name="reportFrequency"
      render={({ field }) => (
        <Choice
          label="Report frequency"
          options={FREQUENCIES}
          value={field.value}
          onChange={field.onChange}
        />
      )}
    />
    <TextField
      control={control}
      name="relayAddress"
      label="Relay address"
      hint="The relay mails your reports. Whoever runs it gives you its address and a secret."
      inputMode="url"
      autoCapitalize="none"
    />
    <TextField
      control={control}
      name="relaySecret"
      label="Relay secret"
      placeholder={hasSavedSecret ? 'Saved. Type to replace it.' : undefined}
      secureTextEntry
      autoCapitalize="none"
      autoComplete="off"
    />
  </>
);
