import Banner from '../../components/Banner';
import { isPropertyTaxed } from '../../domain/stateReferences';
import { splitParagraphs } from '../../domain/text';
import { useToday } from '../../hooks/useActionContext';

/** A state that does not tax this property gets no hint, because its window is for real estate. */
const DeadlineHints = ({ appealDeadline, stateReference }) => {
  const today = useToday();
  const [windowSummary] = splitParagraphs(stateReference.windowText);

  return (
    <>
      {Boolean(appealDeadline) && appealDeadline < today && (
        <Banner
          icon="calendar-remove-outline"
          title="Deadline passed"
          message="You can still save this notice. It gets no new reminders."
        />
      )}
      {isPropertyTaxed(stateReference) && (
        <Banner
          icon="information-outline"
          tone="neutral"
          title={`Typical window in ${stateReference.name}`}
          message={`${windowSummary} Go by your own notice.`}
        />
      )}
    </>
  );
};

export default DeadlineHints;
