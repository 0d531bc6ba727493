import ChoiceRow from '../../components/ChoiceRow';
import NoMatchesPlaceholder from '../../components/NoMatchesPlaceholder';
import ListContent from '../../components/layout/ListContent';
import {
  getStateReference,
  searchStateReferences,
} from '../../domain/stateReferences';

/** Without a query, the selected state is first, where it is visible. */
function listStates(query, selectedCode) {
  const states = searchStateReferences(query);
  return query === '' && selectedCode
    ? [...new Set([getStateReference(selectedCode), ...states])]
    : states;
}

const StateList = ({ query, selectedCode, onSelect, onClearQuery }) => (
  <ListContent
    data={listStates(query, selectedCode)}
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
