import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { useProfileForm } from '../../hooks/useProfileForm';
import { SaveBar } from '../settings/SaveBar';
import {
  AllowanceField,
  EmailField,
  NameFields,
} from '../settings/profileFields';

export function ProfileSetupScreen({ navigation }) {
  const form = useProfileForm();
  return (
    <Screen
      title="Step 4 of 4"
      onBack={navigation.goBack}
      footer={<SaveBar form={form} label="Save and continue" />}
    >
      <Card title="Your profile">
        <NameFields control={form.control} />
        <EmailField control={form.control} />
        <AllowanceField control={form.control} />
      </Card>
    </Screen>
  );
}
