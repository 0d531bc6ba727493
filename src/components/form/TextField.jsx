import { useEffect, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import AppText from '../AppText';
import AppTextInput from '../AppTextInput';
import FieldBox from './FieldBox';
import FieldFrame from './FieldFrame';

/** Has no maxLength, which would cut pasted text silently; the schema reports the limit. */
const TextField = ({
  form,
  name,
  label,
  isOptional,
  prefix,
  nextFieldName,
  multiline = false,
  ...inputProps
}) => {
  const [isFocused, setIsFocused] = useState(false);
  const error = form.getError(name);
  const { scrollToField } = form;

  // iOS does not scroll a multiline input clear of the keyboard by itself.
  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    if (Keyboard.isVisible()) {
      scrollToField(name);
    }
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollToField(name),
    );
    return () => subscription.remove();
  }, [isFocused, name, scrollToField]);

  const handleBlur = () => {
    setIsFocused(false);
    // An empty required field is reported on save, not on passing through it.
    if (form.values[name] !== '') {
      form.setTouched(name);
    }
  };

  const enterKeyProps = nextFieldName
    ? {
        enterKeyHint: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => form.focusField(nextFieldName),
      }
    : { enterKeyHint: multiline ? 'enter' : 'done' };

  return (
    <FieldFrame form={form} name={name} label={label} isOptional={isOptional}>
      <FieldBox hasError={Boolean(error)} isFocused={isFocused}>
        {prefix && (
          <AppText aria-hidden variant="input" color="textSecondary">
            {prefix}
          </AppText>
        )}
        <AppTextInput
          ref={node => form.registerInput(name, node)}
          aria-label={label}
          accessibilityHint={error}
          value={form.values[name]}
          onChangeText={text => form.setValue(name, text)}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          multiline={multiline}
          style={multiline && styles.multiline}
          {...enterKeyProps}
          {...inputProps}
        />
      </FieldBox>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  multiline: {
    minHeight: 88,
    maxHeight: 180,
    paddingTop: 12,
    paddingBottom: 12,
    textAlignVertical: 'top',
  },
});

export default TextField;
