import { StyleSheet, View } from 'react-native';
import AppText from '../AppText';
import ErrorMessage from './ErrorMessage';

/** The label and error of a field. form is the result of useRecordForm. */
const FieldFrame = ({
  form,
  name,
  label,
  isOptional = false,
  showsErrorFirst = false,
  children,
}) => {
  const error = form.getError(name);
  const errorMessage = error && <ErrorMessage message={error} />;

  return (
    <View
      collapsable={false}
      ref={node => form.registerContainer(name, node)}
      style={styles.field}
    >
      {label && (
        <AppText variant="captionStrong">
          {label}
          {isOptional && (
            <AppText variant="caption" color="textSecondary">
              {' optional'}
            </AppText>
          )}
        </AppText>
      )}
      {showsErrorFirst && errorMessage}
      {children}
      {!showsErrorFirst && errorMessage}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: 6 },
});

export default FieldFrame;
