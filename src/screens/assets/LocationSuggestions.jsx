import { useMemo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import Chip from '../../components/Chip';
import { listLocations } from '../../database/assets';
import { foldText } from '../../domain/searchText';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';

const MAX_SUGGESTION_COUNT = 6;

function suggestLocations(locations, text) {
  const foldedText = foldText(text);
  return locations
    .filter(
      location => location !== text && foldText(location).includes(foldedText),
    )
    .slice(0, MAX_SUGGESTION_COUNT);
}

const LocationSuggestions = ({ text, onSelect }) => {
  const locations = useDatabaseQuery(listLocations);
  const suggestions = useMemo(
    () => suggestLocations(locations, text),
    [locations, text],
  );

  if (suggestions.length === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      {suggestions.map(location => (
        <Chip
          key={location}
          isOnCard
          icon="map-marker-outline"
          label={location}
          aria-label={`Use location ${location}`}
          onPress={() => onSelect(location)}
        />
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  bar: { marginHorizontal: -16, marginTop: -6 },
  chips: { gap: 8, paddingHorizontal: 16 },
});

export default LocationSuggestions;
