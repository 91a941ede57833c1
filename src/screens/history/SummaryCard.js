import { Card } from '../../components/Card';
import { DoseTotal } from '../../components/DoseTotal';
import { Fact } from '../../components/Spread';
import { formatPeak } from '../../domain/numberText';

export const SummaryCard = ({ period, children }) => (
  <Card title="Total dose">
    <DoseTotal totals={period} />
    {period.readingCount > 0 && (
      <Fact label="Peak rate" value={formatPeak(period)} />
    )}
    {children}
  </Card>
);
