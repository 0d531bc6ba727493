import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import ActionButton from '../../components/ActionButton';
import { ROUTES } from '../../constants/routes';

const PaywallLinks = ({ children }) => {
  const navigation = useNavigation();

  return (
    <View style={styles.links}>
      {children}
      <ActionButton
        isCompact
        variant="plain"
        label="Terms"
        onPress={() =>
          navigation.navigate(ROUTES.infoPage, { pageId: 'terms' })
        }
      />
      <ActionButton
        isCompact
        variant="plain"
        label="Privacy"
        onPress={() =>
          navigation.navigate(ROUTES.infoPage, { pageId: 'privacy' })
        }
      />
    </View>
  );
};

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 8,
    marginVertical: -8,
  },
});

export default PaywallLinks;
