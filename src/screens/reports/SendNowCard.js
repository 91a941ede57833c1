import { useState } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Choice } from '../../components/Choice';

const PERIODS = [
  { value: 'today', label: 'Today' },
  { value: 'yesterday', label: 'Yesterday' },
  { value: 'thisWeek', label: 'This week' },
  { value: 'lastWeek', label: 'Last week' },
  { value: 'thisMonth', label: 'This month' },
  { value: 'lastMonth', label: 'Last month' },
];

export function SendNowCard({ disabled, onSend }) {
  const [period, setPeriod] = useState('today');
  return (
    <Card title="Send a report">
      <Choice
        label="Period"
        options={PERIODS}
        value={period}
        onChange={setPeriod}
      />
      <Button
        label="Send now"
        disabled={disabled}
        onPress={() => onSend(period)}
      />
    </Card>
  );
}
