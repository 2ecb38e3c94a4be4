import TextField from '../../components/TextField';

/** A list of short texts, typed or pasted one to a line. */
export default function LinesField({ value = [], onChange, ...field }) {
  return <TextField multiline {...field} value={value.join('\n')} onChange={(text) => onChange(text ? text.split('\n') : [])} />;
}
