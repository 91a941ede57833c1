import { useWatch } from 'react-hook-form';
import { TextField } from '../../components/TextField';
import { alarmLevelUSvH } from '../../domain/dose';
import { allowanceField } from '../../domain/profile';

export const NameFields = ({ control }) => (
  <>
    <TextField
      control={control}
      name="userName"
      label="Name"
      autoComplete="name"
      autoCapitalize="words"
    />
    <TextField
      control={control}
      name="affiliation"
      label="Affiliation (optional)"
      autoCapitalize="words"
    />
  </>
);

export const EmailField = ({ control }) => (
  <TextField
    control={control}
    name="reportEmail"
    label="Report e-mail (optional)"
    hint="Where your dose reports go."
    inputMode="email"
    autoCapitalize="none"
  />
);

export function AllowanceField({ control }) {
  const name = 'annualAllowanceMSv';
  const { data: allowanceMSv } = allowanceField.safeParse(
    useWatch({ control, name }),
  );
  const level = allowanceMSv
    ? `The alarm sounds above ${alarmLevelUSvH(allowanceMSv).toPrecision(3)} µSv/h. `
    : '';
  return (
    <TextField
      control={control}
      name={name}
      label="Annual allowance (mSv)"
      hint={`${level}Natural background is typically 0.05–0.2 µSv/h.`}
      inputMode="decimal"
    />
  );
}
