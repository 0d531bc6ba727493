import { useState } from 'react';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import TouchTarget from '../../components/TouchTarget';
import ScreenFrame from '../../components/layout/ScreenFrame';
import ScrollContent from '../../components/layout/ScrollContent';
import TitleHeader from '../../components/layout/TitleHeader';
import { RADII } from '../../constants/layout';
import { ROUTES } from '../../constants/routes';
import { getStateReference } from '../../domain/stateReferences';
import { useSetting } from '../../hooks/useActionContext';
import { useOpenForResult } from '../../hooks/useRouteResult';
import { createStylesHook } from '../../hooks/useTheme';
import ReferenceSections from './ReferenceSections';

/** The Reference tab, and the screen that a notice opens with params.stateCode. */
const ReferenceScreen = ({ route }) => {
  const styles = useStyles();
  const openForResult = useOpenForResult();
  const defaultState = useSetting('defaultState');
  const [chosenCode, setChosenCode] = useState(route.params?.stateCode);
  const reference = getStateReference(chosenCode ?? defaultState);

  const handlePickState = async () => {
    const stateCode = await openForResult(ROUTES.statePickerSheet, {
      selectedCode: reference.code,
    });
    if (stateCode) {
      setChosenCode(stateCode);
    }
  };

  const header = (
    <TitleHeader
      title="Reference"
      subtitle="Appeal basics, available offline"
      hasBackButton={route.name === ROUTES.stateReference}
    >
      <TouchTarget
        aria-label={`State, ${reference.name}`}
        onPress={handlePickState}
        style={styles.picker}
      >
        <Icon name="map-marker-outline" color="primaryText" />
        <View style={styles.stateName}>
          <AppText variant="heading">{reference.name}</AppText>
        </View>
        <Icon name="chevron-down" />
      </TouchTarget>
    </TitleHeader>
  );

  return (
    <ScreenFrame header={header}>
      <ScrollContent key={reference.code}>
        <ReferenceSections reference={reference} />
      </ScrollContent>
    </ScreenFrame>
  );
};

const useStyles = createStylesHook(palette => ({
  picker: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 46,
    paddingHorizontal: 12,
    borderRadius: RADII.control,
    backgroundColor: palette.surface,
  },
  stateName: { flex: 1 },
}));

export default ReferenceScreen;
