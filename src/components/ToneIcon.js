import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { tones } from '../theme';

const ICONS = {
  neutral: Info,
  well: CircleCheck,
  caution: CircleAlert,
  trouble: TriangleAlert,
};

/** A state shows by shape as well as by colour. */
export function ToneIcon({ tone, size }) {
  const Icon = ICONS[tone];
  return (
    <View aria-hidden>
      <Icon size={size} color={tones[tone].text} />
    </View>
  );
}
