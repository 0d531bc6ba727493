import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import GroupHeading from '../../components/GroupHeading';
import TextCard from '../../components/TextCard';
import { formatLongDate } from '../../domain/calendarDate';
import { isPropertyTaxed } from '../../domain/stateReferences';
import { splitParagraphs } from '../../domain/text';

const ReferenceSections = ({ reference }) => {
  const isTaxed = isPropertyTaxed(reference);

  return (
    <>
      {!isTaxed && (
        <Banner
          icon="information-outline"
          title={`Generally not taxed in ${reference.name}`}
          message={reference.taxabilityNote}
        />
      )}
      <TextCard
        icon="format-list-numbered"
        title="Appeal procedure"
        paragraphs={splitParagraphs(reference.procedureText)}
      />
      <TextCard
        icon="calendar-clock"
        title="Typical window"
        paragraphs={splitParagraphs(reference.windowText)}
      />
      <TextCard
        icon="bank-outline"
        title="Appeals-board basics"
        paragraphs={splitParagraphs(reference.boardText)}
      />
      {isTaxed && (
        <TextCard
          icon="archive-outline"
          title="What is assessed"
          paragraphs={splitParagraphs(reference.taxabilityNote)}
        />
      )}
      <Banner
        icon="map-marker-check-outline"
        title="Verify locally"
        message={`Rules change and local offices differ. Confirm the deadline with the office named on your notice.\nMore help: ${reference.agency}`}
      />
      <GroupHeading isMinor title="Citations" />
      <View style={styles.citations}>
        {reference.statutes.map(statute => (
          <AppText
            key={statute}
            selectable
            variant="caption"
            color="textSecondary"
          >
            {statute}
          </AppText>
        ))}
        <AppText
          variant="captionStrong"
          color="textSecondary"
          style={styles.revision}
        >
          Revised {formatLongDate(reference.revised)}. Not legal or tax advice.
        </AppText>
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  citations: { gap: 2, paddingHorizontal: 4 },
  revision: { marginTop: 10 },
});

export default ReferenceSections;
