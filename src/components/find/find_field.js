import TextField from '../controls/text_field';

/** A field that takes its text just as it is typed. */
export default function FindField({label, ...props}) {
  return (
    <TextField
      bare
      label={label}
      placeholder={label}
      autoCapitalize="none"
      autoCorrect={false}
      blurOnSubmit={false}
      {...props}
    />
  );
}
