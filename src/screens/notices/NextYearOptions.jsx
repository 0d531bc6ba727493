import RowContent from '../../components/RowContent';
import RowGroup from '../../components/RowGroup';
import SwitchRow from '../../components/SwitchRow';
import { getNoticeTotals } from '../../database/assetTotals';
import { countFlags } from '../../database/flags';
import { listNoticeSummaries } from '../../database/notices';
import { formatCount } from '../../domain/text';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';

const NextYearOptions = ({ form, sourceNotice }) => {
  const { assetCount, countByStatus } = useDatabaseQuery(
    getNoticeTotals,
    sourceNotice.id,
  );
  const flagCount = useDatabaseQuery(countFlags, { noticeId: sourceNotice.id });
  const { includeDisposed, includeFlags } = form.values;
  const disposedCount = countByStatus.disposed_ghost ?? 0;
  const copyCount = includeDisposed ? assetCount : assetCount - disposedCount;
  const hasNextYear = useDatabaseQuery(listNoticeSummaries).some(
    ({ taxYear, fieldOffice, accountNumber }) =>
      taxYear === sourceNotice.taxYear + 1 &&
      fieldOffice === sourceNotice.fieldOffice &&
      accountNumber === sourceNotice.accountNumber,
  );

  return (
    <RowGroup>
      {hasNextYear && (
        <RowContent
          icon="alert-outline"
          tone="warning"
          title={`This account already has a ${sourceNotice.taxYear + 1} notice`}
          subtitle="Saving adds another one."
        />
      )}
      <RowContent
        icon="content-copy"
        title={`${formatCount(copyCount, 'asset')} will be copied`}
        subtitle={`Your ${sourceNotice.taxYear} notice stays exactly as it is.`}
      />
      {disposedCount > 0 && (
        <SwitchRow
          icon="ghost-outline"
          tone="accent"
          title="Copy disposed/ghost assets"
          subtitle={`${formatCount(disposedCount, 'asset')} with that status`}
          isOn={includeDisposed}
          onChange={isOn => form.setValue('includeDisposed', isOn)}
        />
      )}
      {flagCount > 0 && (
        <SwitchRow
          icon="flag-outline"
          title="Copy flags"
          subtitle="With the photos of flagged assets"
          isOn={includeFlags}
          onChange={isOn => form.setValue('includeFlags', isOn)}
        />
      )}
    </RowGroup>
  );
};

export default NextYearOptions;
