import {observer} from 'mobx-react';
import {useState} from 'react';
import {Keyboard, StyleSheet} from 'react-native';
import {SPACE} from '../../theme';
import Button from '../controls/button';
import TextField from '../controls/text_field';
import Row from '../layout/row';
import {KEYBOARDS} from './keyboards';

const MOST_SUGGESTIONS = 4;

export default observer(function TypedField({answers, field, inputs}) {
  const [isTyping, setTyping] = useState(false);
  const {key, label, required} = field;
  const id = answers.inputIdOf(field);
  const {text, error, hint, suggestions} = answers.inputFor(field);
  // Half a date or GSTIN is not yet a mistake, so its error reads as a hint.
  const isEarly = isTyping && !answers.draft.was_refused;
  const remarks = isEarly ? {hint: error ?? hint} : {error, hint};

  function moveOn() {
    const next = answers.draft.inputAfter(id);
    return next ? inputs.reveal(next) : Keyboard.dismiss();
  }
  const returnKey =
    field.type === 'multiline'
      ? {multiline: true}
      : {
          enterKeyHint: 'next',
          submitBehavior: 'submit',
          onSubmitEditing: moveOn,
        };

  return (
    <>
      <TextField
        ref={inputs.refFor(id)}
        label={required ? `${label} *` : label}
        aria-label={label}
        aria-required={required}
        aria-invalid={Boolean(error)}
        accessibilityHint={error ?? (required ? 'Required' : undefined)}
        placeholder={field.placeholder}
        value={text}
        onChangeText={typed => {
          setTyping(true);
          answers.enter({[key]: typed});
        }}
        onBlur={() => setTyping(false)}
        {...KEYBOARDS[field.keyboard]}
        {...returnKey}
        {...remarks}
      />
      {suggestions.length > 0 && (
        <Row wrap>
          {suggestions.slice(0, MOST_SUGGESTIONS).map(suggestion => (
            <Button
              key={suggestion.label}
              label={suggestion.label}
              onPress={() => answers.enter(suggestion.texts)}
              style={styles.suggestion}
            />
          ))}
        </Row>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  suggestion: {flexShrink: 1, paddingVertical: SPACE.small},
});
