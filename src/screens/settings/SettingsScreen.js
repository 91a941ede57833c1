import { useEffect } from 'react';
import { Controller } from 'react-hook-form';
import { version } from '../../../app.json';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { LinkRow } from '../../components/LinkRow';
import { Screen } from '../../components/Screen';
import { Fact } from '../../components/Spread';
import { SwitchRow } from '../../components/SwitchRow';
import { TextField } from '../../components/TextField';
import { DISCLAIMER } from '../../domain/numberText';
import { useProfileForm } from '../../hooks/useProfileForm';
import { useServices } from '../../hooks/useServices';
import { ReportFields } from './ReportFields';
import { SaveBar } from './SaveBar';
import { AllowanceField, NameFields } from './profileFields';

export function SettingsScreen({ navigation, route: { params } }) {
  const { alerts } = useServices();
  const form = useProfileForm();
  const { control, setFocus } = form;

  useEffect(() => {
    if (params?.field) {
      setFocus(params.field);
    }
  }, [params, setFocus]);

  return (
    <Screen
      title="Settings"
      footer={
        <SaveBar
          form={form}
          label="Save"
          dirtyText="You have unsaved changes."
        />
      }
    >
      <Card title="Profile">
        <NameFields control={control} />
      </Card>
      <LinkRow onPress={() => navigation.navigate('LocationPrivacy')}>
        <AppText variant="strong">Location privacy</AppText>
        <AppText variant="caption">What is kept, and for how long</AppText>
      </LinkRow>
      <Card title="Alarm">
        <AllowanceField control={control} />
        <Controller
          control={control}
          name="alarmSound"
          render={({ field }) => (
            <SwitchRow
              label="Alarm sound"
              hint="Over range and a lost detector always sound."
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <Button kind="secondary" label="Test alarm" onPress={alerts.test} />
      </Card>
      <Card title="Readings">
        <TextField
          control={control}
          name="storeIntervalSec"
          label="Storage interval (seconds)"
          hint="One reading is stored per interval, from 5 to 300 seconds. The alarm does not wait for it."
          inputMode="numeric"
        />
      </Card>
      <Card title="Reports">
        <ReportFields control={control} hasSavedSecret={form.hasSavedSecret} />
      </Card>
      <Card title="About">
        <Fact label="Dosewarden" value={`Version ${version}`} />
        <AppText variant="caption">{DISCLAIMER}</AppText>
      </Card>
    </Screen>
  );
}
