import ScreenFrame from '../../components/layout/ScreenFrame';
import ScrollContent from '../../components/layout/ScrollContent';
import TitleHeader from '../../components/layout/TitleHeader';
import { getDashboard } from '../../database/dashboard';
import { getStateReference } from '../../domain/stateReferences';
import { useSetting, useToday } from '../../hooks/useActionContext';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import FirstNoticePlaceholder from '../notices/FirstNoticePlaceholder';
import NotificationBanner from '../settings/NotificationBanner';
import ActiveNoticeCard from './ActiveNoticeCard';
import WidgetBanner from './WidgetBanner';
import FlagCountSection from './FlagCountSection';
import OtherDeadlinesSection from './OtherDeadlinesSection';
import SummaryCard from './SummaryCard';
import UnlinkedAssetsBanner from './UnlinkedAssetsBanner';

const DashboardScreen = () => {
  const dashboard = useDatabaseQuery(getDashboard, useToday());
  const businessName = useSetting('businessName');
  const defaultState = useSetting('defaultState');
  const subtitle = businessName || getStateReference(defaultState).name;

  return (
    <ScreenFrame
      header={
        <TitleHeader isOverlapped title="Dashboard" subtitle={subtitle} />
      }
    >
      <ScrollContent overlapsHeader>
        {dashboard ? (
          <ActiveNoticeCard notice={dashboard.notice} />
        ) : (
          <FirstNoticePlaceholder title="Start with your notice" />
        )}
        <NotificationBanner />
        <WidgetBanner />
        {dashboard && (
          <>
            <UnlinkedAssetsBanner assetCount={dashboard.unlinkedAssetCount} />
            <SummaryCard notice={dashboard.notice} totals={dashboard.totals} />
            <FlagCountSection
              noticeId={dashboard.notice.id}
              flagCounts={dashboard.flagCounts}
            />
            <OtherDeadlinesSection notices={dashboard.otherNotices} />
          </>
        )}
      </ScrollContent>
    </ScreenFrame>
  );
};

export default DashboardScreen;
