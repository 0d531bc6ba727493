import ChoiceRow from '../../components/ChoiceRow';
import NoMatchesPlaceholder from '../../components/NoMatchesPlaceholder';
import ListContent from '../../components/layout/ListContent';
import { searchStateReferences } from '../../domain/stateReferences';

const StateList = ({ query, selectedCode, onSelect, onClearQuery }) => (
  <ListContent
    data={searchStateReferences(query)}
    keyExtractor={state => state.code}
    renderItem={({ item: { code, name } }) => (
      <ChoiceRow
        title={name}
        isSelected={code === selectedCode}
        onPress={() => onSelect(code)}
      />
    )}
    ListEmptyComponent={
      <NoMatchesPlaceholder
        message="Search by a state's name or its two-letter code."
        onClear={onClearQuery}
      />
    }
  />
);

export default StateList;
