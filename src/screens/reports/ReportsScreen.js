import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Pending } from '../../components/Pending';
import { ListScreen } from '../../components/Screen';
import { Fact } from '../../components/Spread';
import { formatDateTime } from '../../domain/periodText';
import { activeConsent, canSendReports } from '../../domain/profile';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { useStore } from '../../hooks/useStore';
import { useStoredData } from '../../hooks/useStoredData';
import { JobCard } from './JobCard';
import { SendNowCard } from './SendNowCard';

export function ReportsScreen({ navigation }) {
  const { profile, reports } = useServices();
  const { identity } = useStore(profile.state);
  const query = useStoredData(reports.readOverview, reports.changes);
  const action = useAction();
  const { jobs = [], nextSendAtSec, isOffline, zone } = query.data ?? {};

  return (
    <ListScreen
      title="Reports"
      items={jobs}
      renderItem={job => (
        <JobCard
          job={job}
          zone={zone}
          onRetry={() => action.run(() => reports.retry(job.id))}
        />
      )}
      footer={
        action.hasFailed && (
          <Notice tone="trouble" title="The report could not be queued">
            Check that the phone has free space, and try again.
          </Notice>
        )
      }
    >
      {!canSendReports(identity) && (
        <Notice
          title={
            identity.reportEmail ? 'No relay is set' : 'No report e-mail is set'
          }
          actionLabel="Open Settings"
          onAction={() =>
            navigation.navigate('Settings', {
              screen: 'Profile',
              pop: true,
              params: {
                field: identity.reportEmail ? 'relayAddress' : 'reportEmail',
              },
            })
          }
        >
          Reports need an e-mail address to go to, and a relay to send them.
        </Notice>
      )}
      {isOffline && (
        <Notice tone="neutral" title="You are offline">
          Reports wait, and are sent when you are back online.
        </Notice>
      )}
      {query.data === null ? (
        <Pending query={query} />
      ) : (
        <>
          <Card>
            <Fact
              label="Next send"
              value={
                nextSendAtSec
                  ? formatDateTime(nextSendAtSec, zone)
                  : 'Not scheduled'
              }
            />
            {identity.reportEmail && (
              <Fact label="To" value={identity.reportEmail} />
            )}
            <Fact
              label="Locations"
              value={activeConsent(identity) ? 'Included' : 'Not included'}
            />
          </Card>
          <SendNowCard
            disabled={!canSendReports(identity) || action.isRunning}
            onSend={period => action.run(() => reports.sendNow(period))}
          />
          <AppText variant="cardTitle" role="heading" aria-level={2}>
            Past reports
          </AppText>
          {jobs.length === 0 && (
            <AppText>
              None yet. Send one now, or choose a frequency in Settings.
            </AppText>
          )}
        </>
      )}
    </ListScreen>
  );
}
